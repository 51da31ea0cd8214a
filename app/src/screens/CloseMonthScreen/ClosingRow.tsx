import React, { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  AmountCell,
  type ActiveCell,
  type AmountCellHandle,
} from '../../components/AmountCell';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EntryRow } from '../../components/EntryRow';
import { EventChip } from '../../components/EventChip';
import { Notice } from '../../components/Notice';
import { OpenMonthNote } from '../../components/OpenMonthNote';
import { Pill } from '../../components/Pill';
import { TagQuestion } from '../../components/TagQuestion';
import { useWhatHappened } from '../../components/WhatHappenedSheet';
import { Wrap } from '../../components/Wrap';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useEntry } from '../../hooks/useEntry';
import { useSteps } from '../../hooks/useSteps';
import { valueAt } from '../../records/column';
import { liveEventsOf } from '../../series/edits';
import { markReviewed } from '../../series/review/marks';
import {
  confirmActual,
  earlyActualOf,
  makeWhole,
  soFarOf,
  wordSoFar,
} from '../../series/soFar';
import { selectDoc } from '../../store/selectors/series';
import { formatDay } from '../../utils/formatDate';
import { formatRounded } from '../../utils/formatNumber';
import {
  earlierForecastSteps,
  expectedRowOf,
  queryOf,
  type Closing,
} from './closing';
import { useStyles } from './styles';

interface ClosingRowProps {
  closing: Closing;

  first: boolean;
  cells: Map<Closing, AmountCellHandle | null>;
  activeCell: ActiveCell;

  onNext: (closing: Closing) => void;
  onQueryLayout?: () => void;
}

export const ClosingRow: React.FC<ClosingRowProps> = memo(
  ({ closing, first, cells, activeCell, onNext, onQueryLayout }) => {
    const styles = useStyles();
    const { before, month } = closing;
    const { id, name, unit } = before.series;
    const { edit, save } = useEntry(id);
    const ask = useWhatHappened(id);
    const doc = useAppSelector(state => selectDoc(state, id)) ?? before;
    const computed = useSteps(
      earlierForecastSteps,
      closing.forecast ? null : closing,
    );
    const forecast = closing.forecast ?? computed;
    const expected = useMemo(
      () => expectedRowOf(closing, forecast),
      [closing, forecast],
    );
    // Not when scrolling brings the first row back.
    const [opensTheScreen] = useState(first && cells.size === 0);
    const [error, setError] = useState<string | null>(null);

    const tag = liveEventsOf(doc).find(event => event.month === month);
    const soFar = soFarOf(doc, month);
    const early = earlyActualOf(doc, month);
    const query = queryOf(doc, month, expected);
    const value = valueAt(doc.observations, month);

    return (
      <EntryRow
        error={error}
        title={
          <View style={styles.title}>
            <AppText variant="rowTitle">{name}</AppText>
            <Wrap>
              <AppText variant="caption" tone="muted">
                {expected
                  ? `${expected.override === null ? 'Forecast' : 'Plan'} ${formatRounded(expected.final)}`
                  : forecast
                    ? 'No forecast'
                    : 'Forecasting…'}
              </AppText>
              {unit !== '' && <Chip label={unit} />}
              {tag && <EventChip kind={tag.kind} />}
            </Wrap>
          </View>
        }
        cell={
          <AmountCell
            ref={cell => {
              cells.set(closing, cell);
            }}
            autoFocus={opensTheScreen}
            label={name}
            value={value}
            activeCell={activeCell}
            onSave={(typed, pastedOver) => save(month, typed, pastedOver)}
            invalid={error !== null}
            onError={setError}
            onNext={() => {
              edit(confirmActual(month));
              onNext(closing);
            }}
          />
        }>
        {soFar && (
          <OpenMonthNote
            text={wordSoFar(soFar)}
            onAccept={() => edit(makeWhole(month))}
          />
        )}
        {early && (
          <OpenMonthNote
            text={`Entered on ${formatDay(early.enteredAt)}`}
            onAccept={() => edit(confirmActual(month))}
          />
        )}
        {tag && <TagQuestion key={tag.id} event={tag} value={value} />}
        {query && (
          <View onLayout={onQueryLayout}>
            <Notice kind="warning" message={query}>
              <Pill
                label="What happened?"
                onPress={() => {
                  activeCell.current?.save();
                  ask(month);
                }}
              />
              <Pill
                label="It’s right"
                onPress={() => edit(markReviewed([month]))}
              />
            </Notice>
          </View>
        )}
      </EntryRow>
    );
  },
);
