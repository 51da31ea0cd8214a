import React, { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { RadioRow } from '../../../components/RadioRow';
import {
  idsOf,
  withRoleFor,
  type ColumnOutline,
  type Role,
} from '../../../tables';
import { toggled } from '../../../utils/toggled';
import { MappingSheet, type TableSheetProps } from './MappingSheet';
import { samplesOf } from './wording';

interface RoleSheetProps extends TableSheetProps {
  role: 'key' | 'group';
}

const LOOKS: Record<
  RoleSheetProps['role'],
  { title: string; hint: string; from: Role[] }
> = {
  key: {
    title: 'A series for each',
    hint: 'Tick what tells your series apart. With nothing ticked, all rows count together.',
    from: ['key', 'name', 'group', 'status', 'ignored'],
  },
  group: {
    title: 'Grouped by',
    hint: 'Series with the same text in this column can be made a group.',
    from: ['group', 'name', 'ignored'],
  },
};

/** Chooses the columns of labels that have a role. */
export const RoleSheet: React.FC<RoleSheetProps> = ({ role, ...props }) => {
  const { mapping, outline } = props.table;
  const { title, hint, from } = LOOKS[role];
  const [draft, setDraft] = useState(mapping);
  const chosen = idsOf(draft, role);
  const toggle = (id: string) => {
    const others = chosen.filter(one => role === 'key' || one === id);
    setDraft(withRoleFor(mapping, role, [...toggled(new Set(others), id)]));
  };
  return (
    <MappingSheet
      {...props}
      title={title}
      draft={draft}
      items={outline.columns.filter(
        (column, at) =>
          column.roles.includes(role) &&
          (column.samples.length > 0 || mapping.columns[at].role === role) &&
          from.includes(mapping.columns[at].role),
      )}
      renderItem={(column: ColumnOutline) => (
        <RadioRow
          role="checkbox"
          title={column.name}
          caption={samplesOf(column)}
          ticked={chosen.includes(column.id)}
          onPress={() => toggle(column.id)}
        />
      )}>
      <AppText tone="muted">{hint}</AppText>
    </MappingSheet>
  );
};
