import { Header } from './Header';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Screen } from './Screen';

export function FullScreenOverlay({ title, onClose, children }) {
  const closeButton = <IconButton icon="close" label="Close" onPress={onClose} />;
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen header={<Header leading={closeButton} title={title} />}>{children}</Screen>
    </Overlay>
  );
}
