import { monthNumberOf } from '@monthcast/domain';
import React from 'react';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Row';
import { Select } from '../../components/Select';
import { useAccountSettings } from '../../hooks/useAccountSettings';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectYearStart } from '../../store/selectors/planning';
import { CALENDAR, formatMonthName } from '../../utils/formatDate';

const TITLE = 'Years start in';

export const YearStartRow: React.FC = () => {
  const yearStart = useAppSelector(selectYearStart);
  const change = useAccountSettings();
  const options = CALENDAR.map(month => ({
    value: monthNumberOf(month),
    label: formatMonthName(month),
  }));
  return (
    <Row
      leading={<IconDisc icon="calendar-days" accent="violet" />}
      title={TITLE}
      trailing={
        <Select
          label={TITLE}
          options={options}
          value={yearStart}
          onChange={chosen =>
            change(
              { yearStart: chosen },
              `Years now start in ${options[chosen - 1].label}`,
            )
          }
        />
      }
    />
  );
};
