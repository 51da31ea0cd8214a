import React, { useState } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useLayer } from '../../../hooks/useLayer';
import type { TableReading } from '../../../tables';
import { countOf } from '../../../utils/formatNumber';
import type { ChangeMapping } from '../useReading';
import { SelectField } from './SelectField';

interface TablesSheetProps {
  tables: readonly TableReading[];
  shownAt: number;
  onShow: (tableAt: number) => void;
  onChange: ChangeMapping;
}

const stateOf = ({ mapping, problem, outline }: TableReading): string => {
  if (!mapping.used) {
    return 'left out';
  }
  return problem ? 'can’t be read yet' : countOf(outline.rowCount, 'row');
};

/** Chooses which of a file's tables to look at, and whether it is read. */
export const TablesSheet: React.FC<TablesSheetProps> = ({
  tables,
  shownAt,
  onShow,
  onChange,
}) => {
  const { close } = useLayer();
  const [{ at, used }, setChoice] = useState({
    at: shownAt,
    used: tables[shownAt].mapping.used,
  });
  const done = () => {
    onShow(at);
    if (used !== tables[at].mapping.used) {
      onChange(at, { used });
    }
    close();
  };
  return (
    <Sheet title="Tables" footer={<Button label="Done" onPress={done} />}>
      <SelectField
        label="Table to look at"
        hint="Sheets and files with the same headings are one table."
        options={tables.map((table, value) => ({
          value,
          label: `${table.outline.name} (${stateOf(table)})`,
        }))}
        value={at}
        onChange={value =>
          setChoice({ at: value, used: tables[value].mapping.used })
        }
      />
      <SwitchRow
        label="Read this table"
        caption="If not, none of its series is offered."
        value={used}
        onChange={value => setChoice({ at, used: value })}
      />
    </Sheet>
  );
};
