import { yearOf } from '@monthcast/domain';
import { range } from 'es-toolkit';
import React, { useState } from 'react';
import { Field } from '../../../components/Field';
import { Segments } from '../../../components/Segments';
import { useCalendar } from '../../../hooks/useCalendar';
import { GRAINS, idsOf, withRole, type Mapping } from '../../../tables';
import { formatCount } from '../../../utils/formatNumber';
import { MappingSheet, type TableSheetProps } from './MappingSheet';
import { SelectField } from './SelectField';
import { GRAIN_NAMES, samplesOf } from './wording';

const YEARS_BACK = 30;

/** Where a table's headings and dates are, and how the dates are written. */
export const DatesSheet: React.FC<TableSheetProps> = props => {
  const { mapping, outline } = props.table;
  const thisYear = yearOf(useCalendar().thisMonth);
  const [draft, setDraft] = useState(mapping);
  const change = (changes: Partial<Mapping>) =>
    setDraft({ ...draft, ...changes });
  const dateColumns = outline.columns.filter(
    ({ roles, samples }) => roles.includes('date') && samples.length > 0,
  );
  const dates = dateColumns.find(({ id }) => idsOf(draft, 'date').includes(id));
  // Other headings make other columns, about which all is guessed afresh.
  const isMoved =
    draft.headerRow !== mapping.headerRow || draft.across !== mapping.across;

  return (
    <MappingSheet {...props} title="Dates" draft={draft}>
      {!isMoved && !draft.across && (
        <SelectField
          label="Column of dates"
          hint={dates && samplesOf(dates)}
          options={dateColumns.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={dates?.id}
          onChange={id => setDraft(withRole(draft, id, 'date'))}
        />
      )}
      {!isMoved && outline.dateOrders.length > 0 && (
        <SelectField
          label={`${outline.doubtfulDate} means`}
          options={outline.dateOrders.map(({ order, example }) => ({
            value: order,
            label: example,
          }))}
          value={draft.dateOrder}
          onChange={dateOrder => change({ dateOrder })}
        />
      )}
      {!isMoved && outline.needsYear && (
        <SelectField
          label="Year"
          hint="The table’s months have no year of their own."
          options={range(thisYear + 1, thisYear - YEARS_BACK, -1).map(year => ({
            value: year,
            label: String(year),
          }))}
          value={draft.year}
          onChange={year => change({ year })}
        />
      )}
      {!isMoved && draft.fiscalYear && (
        <SelectField
          label="A financial year is named after"
          options={[
            { value: 'ends' as const, label: 'The year that it ends in' },
            { value: 'starts' as const, label: 'The year that it starts in' },
          ]}
          value={draft.fiscalYear}
          onChange={fiscalYear => change({ fiscalYear })}
        />
      )}
      {!isMoved && (
        <SelectField
          label="A month has"
          options={GRAINS.map(grain => ({
            value: grain,
            label: GRAIN_NAMES[grain],
          }))}
          value={draft.grain}
          onChange={grain => change({ grain })}
        />
      )}
      <SelectField
        label="Headings are in"
        options={[
          { value: 0, label: 'No row' },
          ...outline.topRows.map(({ row, text }) => ({
            value: row,
            label: `Row ${formatCount(row)}: ${text}`,
          })),
        ]}
        value={draft.headerRow}
        onChange={headerRow => change({ headerRow })}
      />
      <Field label="Dates run">
        <Segments
          label="Dates run"
          options={[
            { value: 'down', label: 'Down a column' },
            { value: 'across', label: 'Across the headings' },
          ]}
          value={draft.across ? 'across' : 'down'}
          onChange={way => change({ across: way === 'across' })}
        />
      </Field>
    </MappingSheet>
  );
};
