import React, { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RadioRow } from '../../../components/RadioRow';
import { Select } from '../../../components/Select';
import {
  holdsFigures,
  methodsFor,
  withColumn,
  withRole,
} from '../../../tables';
import { MappingSheet, type TableSheetProps } from './MappingSheet';
import { SelectField } from './SelectField';
import { METHOD_NAMES, samplesOf } from './wording';

/** Which figures are taken, and how their rows become a month. */
export const AmountSheet: React.FC<TableSheetProps> = props => {
  const { mapping, outline } = props.table;
  const [draft, setDraft] = useState(mapping);
  const places = [...outline.columns.keys()]
    .filter(at => outline.columns[at].roles.includes('amount'))
    .sort(
      (a, b) =>
        Number(holdsFigures(mapping.columns[b])) -
        Number(holdsFigures(mapping.columns[a])),
    );

  const renderColumn = (at: number) => {
    const [column, mapped] = [outline.columns[at], draft.columns[at]];
    const { id, name } = column;
    const ticked = holdsFigures(mapped) && mapped.taken;
    const methods = methodsFor(draft, mapped);
    return (
      <View>
        <RadioRow
          role="checkbox"
          title={name}
          caption={column.isContext ? 'How many there are' : samplesOf(column)}
          ticked={ticked}
          onPress={() =>
            setDraft(
              holdsFigures(mapped)
                ? withColumn(draft, id, { taken: !ticked })
                : withRole(draft, id, 'amount'),
            )
          }
        />
        {ticked && methods.length > 1 && (
          <Select
            label={`Each month of ${name} takes`}
            options={methods.map(method => ({
              value: method,
              label:
                method === 'sum' && draft.grain === 'month'
                  ? 'As written'
                  : METHOD_NAMES[method],
            }))}
            value={mapped.method}
            onChange={method => setDraft(withColumn(draft, id, { method }))}
          />
        )}
      </View>
    );
  };

  return (
    <MappingSheet
      {...props}
      title="Amount"
      draft={draft}
      items={places}
      renderItem={renderColumn}>
      <AppText tone="muted">
        Each one that you tick makes its own series.
      </AppText>
      {outline.doubtfulFigure && (
        <SelectField
          label="Decimal mark"
          hint={`It decides what ${outline.doubtfulFigure} is.`}
          options={[
            { value: '.' as const, label: 'Point, as in 1,234.50' },
            { value: ',' as const, label: 'Comma, as in 1.234,50' },
          ]}
          value={draft.decimalMark}
          onChange={decimalMark => setDraft({ ...draft, decimalMark })}
        />
      )}
    </MappingSheet>
  );
};
