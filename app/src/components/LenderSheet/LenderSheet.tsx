import React, { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, Keyboard, useWindowDimensions, View } from 'react-native';
import { MIN_LENDER_ACTUALS } from '../../forecast';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useJob } from '../../hooks/useJob';
import { useLayer } from '../../hooks/useLayer';
import { lentPatternSteps } from '../../series/lending';
import { matchesSearch } from '../../series/names';
import type { PatternChoice } from '../../series/patternChange';
import { selectDocsLendersFirst } from '../../store/selectors/seriesList';
import type { SeriesDoc } from '../../types/seriesDoc';
import { runInSlices } from '../../utils/runInSlices';
import { AppText } from '../AppText';
import { Input } from '../Input';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { LenderRow } from './LenderRow';
import { useStyles } from './styles';

interface LenderSheetProps {
  borrowerId?: string;
  onPick: (choice: PatternChoice) => void;
}

/** Lists the series that a yearly pattern can be borrowed from. */
export const LenderSheet: React.FC<LenderSheetProps> = ({
  borrowerId,
  onPick,
}) => {
  const styles = useStyles();
  const { close } = useLayer();
  const { start, error } = useJob();
  // The sheet keeps its full height, so that the search stays put as rows go.
  const { height } = useWindowDimensions();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const docs = useAppSelector(selectDocsLendersFirst);
  const found = useMemo(
    () =>
      docs
        .filter(doc => doc.series.id !== borrowerId)
        .filter(matchesSearch(search)),
    [borrowerId, docs, search],
  );

  const pick = (doc: SeriesDoc) =>
    start(async ({ signal }) => {
      const pattern = await runInSlices(lentPatternSteps(doc), { signal });
      if (pattern) {
        onPick({ pattern, lenderId: doc.series.id });
        Keyboard.dismiss();
        close();
      }
    });

  return (
    <Sheet title="Borrow from" scrolls={false}>
      <View style={styles.inGutters}>
        <Input
          label="Search series"
          placeholder="Search"
          returnKeyType="search"
          clearButtonMode="while-editing"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setTyped}
        />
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
        ListHeaderComponent={
          <AppText tone="muted" style={styles.inGutters}>
            Choose a series that is high and low in the same months. It needs{' '}
            {MIN_LENDER_ACTUALS} months with a value.
          </AppText>
        }
        ListEmptyComponent={
          <AppText variant="emphasis" style={styles.inGutters}>
            {search === ''
              ? 'You have no other series yet.'
              : 'No series found. Try another part of its name or unit.'}
          </AppText>
        }
        renderItem={({ item }) => <LenderRow doc={item} onPick={pick} />}
      />
    </Sheet>
  );
};
