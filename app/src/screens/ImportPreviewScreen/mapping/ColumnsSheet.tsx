import React, { useState } from 'react';
import { View } from 'react-native';
import { Select } from '../../../components/Select';
import { holdsFigures, idsOf, withColumn, withRole } from '../../../tables';
import { MappingSheet, type TableSheetProps } from './MappingSheet';
import { SelectField } from './SelectField';
import { useStyles } from './styles';
import { ROLE_NAMES, samplesOf } from './wording';

/** Every column, with some of its cells and its role. */
export const ColumnsSheet: React.FC<TableSheetProps> = props => {
  const styles = useStyles();
  const { mapping, outline } = props.table;
  const [draft, setDraft] = useState(mapping);
  const currencyIds = idsOf(draft, 'currency');
  const currencies = outline.columns.filter(({ id }) =>
    currencyIds.includes(id),
  );

  const renderColumn = (at: number) => {
    const [column, mapped] = [outline.columns[at], draft.columns[at]];
    return (
      <View style={styles.stack}>
        <SelectField
          label={column.name}
          hint={samplesOf(column)}
          options={[...new Set([...column.roles, mapped.role])].map(role => ({
            value: role,
            label: ROLE_NAMES[role],
          }))}
          value={mapped.role}
          onChange={role => setDraft(withRole(draft, column.id, role))}
        />
        {currencies.length > 1 && holdsFigures(mapped) && mapped.currencyId && (
          <Select
            label={`Currency of ${column.name}`}
            options={currencies.map(({ id, name }) => ({
              value: id,
              label: `In ${name}`,
            }))}
            value={mapped.currencyId}
            onChange={currencyId =>
              setDraft(withColumn(draft, column.id, { currencyId }))
            }
          />
        )}
      </View>
    );
  };

  return (
    <MappingSheet
      {...props}
      title="Columns"
      draft={draft}
      items={[...outline.columns.keys()].filter(
        at => !outline.columns[at].isContext,
      )}
      renderItem={renderColumn}
    />
  );
};
