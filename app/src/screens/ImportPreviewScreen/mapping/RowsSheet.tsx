import React, { useCallback, useState } from 'react';
import { Field } from '../../../components/Field';
import { Segments } from '../../../components/Segments';
import { useSteps } from '../../../hooks/useSteps';
import {
  holdsFigures,
  valuesIn,
  withTreatment,
  type ColumnValue,
  type Treatment,
} from '../../../tables';
import { countOf } from '../../../utils/formatNumber';
import { LeftOutList } from './LeftOutList';
import { MappingSheet, type TableSheetProps } from './MappingSheet';
import { SelectField } from './SelectField';

const TREATMENTS: { value: Treatment; label: string }[] = [
  { value: 'count', label: 'Count' },
  { value: 'subtract', label: 'Subtract' },
  { value: 'skip', label: 'Leave out' },
];

/** Lists the rows that are left out, and leaves out more by what a column says. */
export const RowsSheet: React.FC<TableSheetProps> = props => {
  const { table, mapping, outline } = props.table;
  const [draft, setDraft] = useState(mapping);
  const [columnId, setColumnId] = useState(
    (
      mapping.columns.find(({ treatments }) => treatments.length > 0) ??
      mapping.columns.find(({ role }) => role === 'status')
    )?.id ?? null,
  );
  const values = useSteps(
    useCallback((id: string) => valuesIn(table, mapping, id), [mapping, table]),
    columnId,
  );
  const treatments = new Map(
    draft.columns.find(({ id }) => id === columnId)?.treatments,
  );

  const renderValue = ({ text, key, rowCount }: ColumnValue) => (
    <Field label={`${text || '(blank)'} · ${countOf(rowCount, 'row')}`}>
      <Segments
        label={text || '(blank)'}
        options={TREATMENTS}
        value={treatments.get(key) ?? 'count'}
        onChange={treatment =>
          setDraft(withTreatment(draft, columnId ?? '', key, treatment))
        }
      />
    </Field>
  );

  return (
    <MappingSheet
      {...props}
      title="Rows left out"
      draft={draft}
      items={values}
      renderItem={renderValue}>
      <LeftOutList table={props.table} draft={draft} onChange={setDraft} />
      <SelectField
        label="Choose rows by"
        options={outline.columns
          .filter(
            (column, at) =>
              column.roles.includes('status') &&
              column.samples.length > 0 &&
              !holdsFigures(mapping.columns[at]),
          )
          .map(({ id, name }) => ({ value: id, label: name }))}
        value={columnId}
        onChange={setColumnId}
      />
    </MappingSheet>
  );
};
