import React, { useState, type ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Section } from '../../../components/Section';
import { useOverlay } from '../../../hooks/useOverlay';
import { idsOf, type Mapping, type Read } from '../../../tables';
import { formatCount } from '../../../utils/formatNumber';
import type { ChangeMapping } from '../useReading';
import { AmountSheet } from './AmountSheet';
import { ColumnsSheet } from './ColumnsSheet';
import { DatesSheet } from './DatesSheet';
import { MappingRow } from './MappingRow';
import { RoleSheet } from './RoleSheet';
import { RowsSheet } from './RowsSheet';
import { TablesSheet } from './TablesSheet';
import {
  amountSummary,
  columnsSummary,
  datesSummary,
  roleSummary,
  rowsSummary,
} from './wording';

interface MappingCardProps {
  reading: Read;
  disabled: boolean;
  onChange: ChangeMapping;
}

/** How one of the tables is read. Each line opens a sheet that changes it. */
export const MappingCard: React.FC<MappingCardProps> = ({
  reading: { tables, mainAt },
  disabled,
  onChange,
}) => {
  const open = useOverlay();
  const [chosenAt, setChosenAt] = useState<number>();
  const tableAt =
    chosenAt !== undefined && tables[chosenAt] ? chosenAt : mainAt;
  const table = tables[tableAt];
  const { mapping, problem } = table;
  const sheet = {
    table,
    onChange: (changes: Partial<Mapping>) => onChange(tableAt, changes),
  };
  const line = (
    label: string,
    summary: { value: string; caption?: string },
    opens: ReactElement,
  ) => (
    <MappingRow
      key={label}
      label={label}
      {...summary}
      disabled={disabled}
      onPress={() => open(opens)}
    />
  );
  const usedCount = tables.filter(
    one => one.mapping.used && !one.problem,
  ).length;

  return (
    <>
      <Notice
        kind={problem?.status === 'ask' ? 'warning' : 'error'}
        message={problem?.message}>
        {problem?.remedies?.map(({ label, changes }) => (
          <Pill
            key={label}
            label={label}
            disabled={disabled}
            onPress={() => sheet.onChange(changes)}
          />
        ))}
      </Notice>
      <Section
        title="How it is read"
        aside={
          table.source === 'memory' && (
            <Chip label="As last time" accent="violet" />
          )
        }>
        <ListCard>
          {(tables.length > 1 || !mapping.used) &&
            line(
              'Table',
              {
                value: table.outline.name,
                caption: `${formatCount(usedCount)} of ${formatCount(tables.length)} read`,
              },
              <TablesSheet
                tables={tables}
                shownAt={tableAt}
                onShow={setChosenAt}
                onChange={onChange}
              />,
            )}
          {mapping.used && [
            line('Dates from', datesSummary(table), <DatesSheet {...sheet} />),
            line('Amount', amountSummary(table), <AmountSheet {...sheet} />),
            line(
              'A series for each',
              roleSummary(table, 'key', 'Amount'),
              <RoleSheet {...sheet} role="key" />,
            ),
            idsOf(mapping, 'key').length > 0 &&
              line(
                'Grouped by',
                roleSummary(table, 'group', 'Nothing'),
                <RoleSheet {...sheet} role="group" />,
              ),
            line('Rows left out', rowsSummary(table), <RowsSheet {...sheet} />),
            line(
              'Columns left out',
              columnsSummary(table),
              <ColumnsSheet {...sheet} />,
            ),
          ]}
        </ListCard>
      </Section>
    </>
  );
};
