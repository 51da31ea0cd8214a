import React, {
  useDeferredValue,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { FlatList, Keyboard, useWindowDimensions, View } from 'react-native';
import { matchesSearch } from '../../series/names';
import type { SeriesDoc } from '../../types/seriesDoc';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { SearchInput } from '../SearchInput';
import { Sheet } from '../Sheet';
import { PickerRow } from './PickerRow';
import { useStyles } from './styles';

interface SeriesPickerProps extends PropsWithChildren {
  title: string;
  docs: readonly SeriesDoc[];
  emptyText: string;
  error?: string | null;
  /** Why a series cannot be picked, or null if it can. */
  objectionTo?: (doc: SeriesDoc) => string | null;
  onPick: (doc: SeriesDoc) => void;
}

/** A sheet in which to search for one series. Its children head the list. */
export const SeriesPicker: React.FC<SeriesPickerProps> = ({
  title,
  docs,
  emptyText,
  error,
  objectionTo,
  onPick,
  children,
}) => {
  const styles = useStyles();
  // The sheet keeps its full height, so that the search stays put as rows go.
  const { height } = useWindowDimensions();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const found = useMemo(
    () => docs.filter(matchesSearch(search)),
    [docs, search],
  );
  const pick = (doc: SeriesDoc) => {
    Keyboard.dismiss();
    onPick(doc);
  };

  return (
    <Sheet title={title} scrolls={false}>
      <View style={styles.inGutters}>
        <SearchInput label="Search series" onChangeText={setTyped} />
        <Notice kind="error" message={error} />
      </View>
      <FlatList
        data={found}
        keyExtractor={doc => doc.series.id}
        initialNumToRender={10}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        style={{ height }}
        ListHeaderComponent={<View style={styles.inGutters}>{children}</View>}
        ListEmptyComponent={
          <AppText variant="emphasis" style={styles.inGutters}>
            {search === ''
              ? emptyText
              : 'No series found. Try another part of its name or unit.'}
          </AppText>
        }
        renderItem={({ item }) => (
          <PickerRow
            doc={item}
            objection={objectionTo?.(item) ?? null}
            onPick={pick}
          />
        )}
      />
    </Sheet>
  );
};
