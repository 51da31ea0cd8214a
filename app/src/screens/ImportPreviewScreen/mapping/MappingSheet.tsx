import React, { type PropsWithChildren, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useLayer } from '../../../hooks/useLayer';
import type { Mapping, TableReading } from '../../../tables';
import { useStyles } from './styles';

export interface TableSheetProps {
  table: TableReading;
  onChange: (changes: Partial<Mapping>) => void;
}

interface MappingSheetProps<Item> extends TableSheetProps, PropsWithChildren {
  title: string;
  /** The mapping as the sheet has changed it so far. */
  draft: Mapping;
  /** A list under the children, which may hold thousands of columns. */
  items?: readonly Item[];
  renderItem?: (item: Item) => ReactElement;
}

/** A sheet that changes a mapping, and has the table read again on Done. */
export const MappingSheet = <Item,>({
  title,
  table,
  draft,
  items = [],
  renderItem,
  onChange,
  children,
}: MappingSheetProps<Item>): React.ReactNode => {
  const styles = useStyles();
  const { close } = useLayer();
  const dirty = draft !== table.mapping;
  const done = () => {
    if (dirty) {
      onChange(draft);
    }
    close();
  };
  return (
    <Sheet
      title={title}
      dirty={dirty}
      scrolls={false}
      footer={<Button label="Done" onPress={done} />}>
      <FlatList
        data={items}
        initialNumToRender={12}
        tabIndex={0}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          children ? <View style={styles.stack}>{children}</View> : null
        }
        renderItem={({ item }) => renderItem?.(item) ?? null}
      />
    </Sheet>
  );
};
