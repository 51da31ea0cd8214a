import React, { useCallback, useRef, useState } from 'react';
import { FlatList, Keyboard, type ScrollView } from 'react-native';
import type { AmountCellHandle } from '../../components/AmountCell';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSlice } from '../../components/CardSlice';
import { InnerHeader } from '../../components/InnerHeader';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppStore } from '../../hooks/useAppStore';
import { useCalendar } from '../../hooks/useCalendar';
import { useFieldInView } from '../../hooks/useFieldInView';
import { useGroupFilter } from '../../hooks/useGroupFilter';
import { setValues } from '../../series/edits';
import { selectFreshForecast } from '../../store/selectors/forecasts';
import { selectWithin } from '../../store/selectors/groups';
import {
  selectDocsToClose,
  selectFilledCount,
} from '../../store/selectors/seriesList';
import { formatMonth } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import type { Closing } from './closing';
import { ClosingRow } from './ClosingRow';
import { EarlyValues } from './EarlyValues';
import { useStyles } from './styles';

export const CloseMonthScreen: React.FC = () => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const group = useGroupFilter();
  const [month] = useState(useCalendar().lastMonth);
  // Fixed on opening: a row stays, with what was forecast, once it is filled.
  const [closings] = useState((): Closing[] => {
    const state = store.getState();
    return selectWithin(state, selectDocsToClose(state, month), group?.id).map(
      doc => {
        const before = setValues('observations', [{ month, value: null }])(
          doc,
          0,
        );
        const forecast = selectFreshForecast(state, before)?.forecast;
        return { before, month, forecast };
      },
    );
  });
  const [ids] = useState(() => closings.map(({ before }) => before.series.id));
  const filled = useAppSelector(state => selectFilledCount(state, ids, month));

  const cells = useRef(new Map<Closing, AmountCellHandle | null>()).current;
  const activeCell = useRef<AmountCellHandle>(null);
  const list = useRef<FlatList<Closing>>(null);
  const getScrollView = () =>
    list.current?.getNativeScrollRef() as ScrollView | null;
  const keepFieldInView = useFieldInView(getScrollView);

  const goAfter = useCallback(
    (closing: Closing) => {
      const next = closings[closings.indexOf(closing) + 1];
      return next ? cells.get(next)?.focus() : Keyboard.dismiss();
    },
    [cells, closings],
  );
  // Any other row's query comes into view with the next cell.
  const revealLastQuery = () => {
    if (activeCell.current === cells.get(closings[closings.length - 1])) {
      getScrollView()?.scrollToEnd({ animated: false });
    }
  };

  const finish = () => {
    // On a phone, a tap on a button leaves the keypad's cell unsaved.
    if (activeCell.current?.save() ?? true) {
      Keyboard.dismiss();
      navigation.replace('Review', { month, groupId: group?.id });
    }
  };

  return (
    <Screen footer={<Button label="Done" icon="check" onPress={finish} />}>
      <InnerHeader
        title={`Close ${formatMonth(month)}`}
        subtitle={`${formatCount(filled)} of ${formatCount(closings.length)} entered${group ? ` · ${group.name}` : ''}`}
        accent="violet"
      />
      <FlatList
        ref={list}
        data={closings}
        keyExtractor={({ before }) => before.series.id}
        initialNumToRender={14}
        windowSize={7}
        removeClippedSubviews={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <EarlyValues ids={ids} month={month} activeCell={activeCell} />
        }
        ListFooterComponent={
          <AppText
            variant="caption"
            tone="muted"
            align="center"
            style={styles.hint}>
            Enter 0 for no activity. Leave a series empty to fill it in later.
          </AppText>
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === closings.length - 1}>
            <ClosingRow
              closing={item}

              first={index === 0}
              cells={cells}
              activeCell={activeCell}

              onNext={goAfter}
              onQueryLayout={
                index === closings.length - 1 ? revealLastQuery : undefined
              }
            />
          </CardSlice>
        )}
        {...keepFieldInView}
      />
    </Screen>
  );
};
