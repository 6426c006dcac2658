import { createContext, use } from 'react';

export const ModalContext = createContext(null);

/**
 * Returns `{ showModal(Component, props), showDialog(props), closeModal() }`. One modal is open at
 * a time, and it
 * receives `onClose` in addition to `props`.
 */
export const useModal = () => use(ModalContext);
