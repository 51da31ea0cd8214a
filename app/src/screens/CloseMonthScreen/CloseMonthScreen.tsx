import React, { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, Keyboard, View, type ScrollView } from 'react-native';
import type { AmountCellHandle } from '../../components/AmountCell';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSlice } from '../../components/CardSlice';
import { InnerHeader } from '../../components/InnerHeader';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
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
import { useQueries } from './useQueries';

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
  const { answers, answer, held, showAll } = useQueries(closings, activeCell);
  const rows = held ?? closings;

  const list = useRef<FlatList<Closing>>(null);
  const getScrollView = () =>
    list.current?.getNativeScrollRef() as ScrollView | null;
  const keepFieldInView = useFieldInView(getScrollView);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);

  const goAfter = useCallback(
    (closing: Closing) => {
      const next = rows[rows.indexOf(closing) + 1];
      return next ? cells.get(next)?.focus() : Keyboard.dismiss();
    },
    [cells, rows],
  );
  // Any other row's query comes into view with the next cell.
  const revealLastQuery = () => {
    if (activeCell.current === cells.get(rows[rows.length - 1])) {
      getScrollView()?.scrollToEnd({ animated: false });
    }
  };

  return (
    <Screen
      footer={
        (held || filled === closings.length) && (
          <Button label="Done" icon="check" onPress={navigation.goBack} />
        )
      }>
      <InnerHeader
        title={`Close ${formatMonth(month)}`}
        subtitle={`${formatCount(filled)} of ${formatCount(closings.length)} entered${group ? ` · ${group.name}` : ''}`}
        accent="violet"
      />
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={({ before }) => before.series.id}
        initialNumToRender={14}
        windowSize={7}
        removeClippedSubviews={false}
        contentContainerStyle={styles.list}
        extraData={answers}
        ListHeaderComponent={
          held ? (
            <View style={styles.held}>
              <Notice message="Before you go, check what was far from its forecast.">
                {held.length < closings.length && (
                  <Pill label="Show all series" onPress={showAll} />
                )}
              </Notice>
            </View>
          ) : (
            <EarlyValues ids={ids} month={month} activeCell={activeCell} />
          )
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
          <CardSlice first={index === 0} last={index === rows.length - 1}>
            <ClosingRow
              closing={item}
              answer={answers.get(item)}
              first={index === 0}
              cells={cells}
              activeCell={activeCell}
              onAnswer={answer}
              onNext={goAfter}
              onQueryLayout={
                index === rows.length - 1 ? revealLastQuery : undefined
              }
            />
          </CardSlice>
        )}
        {...keepFieldInView}
      />
    </Screen>
  );
};
