import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';

/** Renders `renderField(openPicker)`, and `children` in a sheet once `openPicker` is called. */
export function PickerSheet({ label, renderField, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {renderField(openPicker)}
      <Sheet isVisible={isOpen} title={label} onClose={closePicker}>
        {children}
        <Button label="Done" onPress={closePicker} />
      </Sheet>
    </>
  );
}
