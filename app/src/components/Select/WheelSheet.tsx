import React, { useState } from 'react';
import { useLayer } from '../../hooks/useLayer';
import type { ChoiceProps } from '../../types/choice';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { OptionPicker } from './OptionPicker';

export const WheelSheet = <Value extends string | number>(
  choice: ChoiceProps<Value>,
): React.ReactNode => {
  const { close } = useLayer();
  const [value, setValue] = useState(choice.value);
  const confirm = () => {
    // `choice` dates from when the sheet opened, and a sync may have changed it.
    if (value !== choice.value) {
      choice.onChange(value);
    }
    close();
  };
  return (
    <Sheet
      title={choice.label}
      footer={<Button label="Done" onPress={confirm} />}>
      <OptionPicker {...choice} value={value} onChange={setValue} />
    </Sheet>
  );
};
