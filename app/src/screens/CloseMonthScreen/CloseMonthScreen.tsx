import React, { useCallback, useRef, useState } from 'react';
import {
  FlatList,
  Keyboard,
  type ScrollView,
  type TextInput,
} from 'react-native';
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
import { selectFreshForecast } from '../../store/selectors/forecasts';
import {
  selectDocsLacking,
  selectFilledCount,
} from '../../store/selectors/seriesList';
import { formatMonth } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { ClosingRow } from './ClosingRow';
import { useStyles } from './styles';

export const CloseMonthScreen: React.FC = () => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const [month] = useState(useCalendar().lastMonth);
  // Fixed on opening: a row stays, with what was forecast, once it is filled.
  const [rows] = useState(() => {
    const state = store.getState();
    return selectDocsLacking(state, month).map(before => ({
      before,
      forecast: selectFreshForecast(state, before)?.forecast,
    }));
  });
  const [ids] = useState(() => rows.map(({ before }) => before.series.id));
  const filled = useAppSelector(state => selectFilledCount(state, ids, month));

  const list = useRef<FlatList<(typeof rows)[number]>>(null);
  const inputs = useRef<(TextInput | null)[]>([]).current;
  const keepFieldInView = useFieldInView(
    () => list.current?.getNativeScrollRef() as ScrollView | null,
  );
  const focusRow = useCallback(
    (at: number) =>
      at < rows.length ? inputs[at]?.focus() : Keyboard.dismiss(),
    [inputs, rows],
  );

  return (
    <Screen
      footer={
        filled === rows.length && (
          <Button label="Done" icon="check" onPress={navigation.goBack} />
        )
      }>
      <InnerHeader
        title={`Close ${formatMonth(month)}`}
        subtitle={`${formatCount(filled)} of ${formatCount(rows.length)} entered`}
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
              {...item}
              month={month}
              index={index}
              inputs={inputs}
              onFocusRow={focusRow}
            />
          </CardSlice>
        )}
        {...keepFieldInView}
      />
    </Screen>
  );
};
