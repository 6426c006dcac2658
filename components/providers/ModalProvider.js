import { useMemo, useState } from 'react';

import { ModalContext } from '../../contexts/ModalContext';
import { OverlayProvider } from '../../contexts/OverlayContext';
import { Dialog } from '../Dialog';

let nextModalKey = 0;

/** Modals can use every context that is provided above this component. */
export function ModalProvider({ children }) {
  const [modal, setModal] = useState(null);
  const controls = useMemo(() => {
    const showModal = (Component, props) => setModal({ Component, props, key: nextModalKey++ });
    const showDialog = (props) => showModal(Dialog, props);
    return { showModal, showDialog, closeModal: () => setModal(null) };
  }, []);

  // A modal that has opened another one must not close it.
  const closeOwnModal = () => setModal((current) => (current === modal ? null : current));

  return (
    <ModalContext value={controls}>
      <OverlayProvider>
        {children}
        {modal && <modal.Component key={modal.key} {...modal.props} onClose={closeOwnModal} />}
      </OverlayProvider>
    </ModalContext>
  );
}
