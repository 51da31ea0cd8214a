import type { Month } from '@monthcast/domain';
import React, { useState } from 'react';
import { Button } from '../../components/Button';
import { MonthField } from '../../components/MonthField';
import { Sheet } from '../../components/Sheet';
import { useLayer } from '../../hooks/useLayer';

interface OtherMonthSheetProps {
  initial: Month;
  onPick: (month: Month) => void;
}

export const OtherMonthSheet: React.FC<OtherMonthSheetProps> = ({
  initial,
  onPick,
}) => {
  const { close } = useLayer();
  const [month, setMonth] = useState(initial);
  const pick = () => {
    close();
    onPick(month);
  };
  return (
    <Sheet
      title="Other month"
      footer={<Button label="Go to month" onPress={pick} />}>
      <MonthField
        label="Month"
        hint="An earlier or later month is added, with empty months between."
        value={month}
        onChange={setMonth}
      />
    </Sheet>
  );
};
