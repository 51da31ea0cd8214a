import { LIMITS, type EventKind, type Month } from '@monthcast/domain';
import React, { memo, useMemo, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { AmountCell } from '../../components/AmountCell';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EntryRow } from '../../components/EntryRow';
import { EventChip } from '../../components/EventChip';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Wrap } from '../../components/Wrap';
import { forecastSteps, type Forecast } from '../../forecast';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useEdit } from '../../hooks/useEdit';
import { useSaveActual } from '../../hooks/useSaveActual';
import { useSteps } from '../../hooks/useSteps';
import { valueAt } from '../../records/column';
import { surpriseOf } from '../../series/attention';
import { addEvent, liveEventsOf } from '../../series/edits';
import { requestOf } from '../../series/forecastInput';
import { planOf } from '../../series/plan';
import { selectDoc } from '../../store/selectors/series';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatRange, formatRounded } from '../../utils/formatNumber';
import { useStyles } from './styles';

interface ClosingRowProps {
  /** The series before the month was entered, and its forecast if it had one. */
  before: SeriesDoc;
  forecast: Forecast | undefined;
  month: Month;
  index: number;
  inputs: (TextInput | null)[];
  onFocusRow: (index: number) => void;
}

export const ClosingRow: React.FC<ClosingRowProps> = memo(
  ({ before, forecast: cached, month, index, inputs, onFocusRow }) => {
    const styles = useStyles();
    const { id, name, unit } = before.series;
    const edit = useEdit(id);
    const save = useSaveActual(id);
    const doc = useAppSelector(state => selectDoc(state, id)) ?? before;
    const computed = useSteps(forecastSteps, cached ? null : requestOf(before));
    const forecast = cached ?? computed;
    const expected = useMemo(
      () =>
        planOf(before, forecast, LIMITS.horizon)?.rows.find(
          row => row.month === month,
        ),
      [before, forecast, month],
    );
    // Not when scrolling brings the first row back.
    const [opensTheScreen] = useState(index === 0 && inputs.length === 0);
    const [error, setError] = useState<string | null>(null);
    const [keptValue, setKeptValue] = useState<number | null>(null);

    const value = valueAt(doc.observations, month);
    const tag = liveEventsOf(doc).find(event => event.month === month);
    const surprise =
      value !== null &&
      value !== keptValue &&
      expected &&
      surpriseOf(value, expected);
    const tagAs = (kind: EventKind) => {
      edit(addEvent(month, kind, ''));
      setKeptValue(value);
    };

    return (
      <EntryRow
        error={error}
        title={
          <View style={styles.title}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {name}
            </AppText>
            <Wrap>
              <AppText variant="caption" tone="muted">
                {expected
                  ? `Forecast ${formatRounded(expected.final)}`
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
            ref={input => {
              inputs[index] = input;
            }}
            autoFocus={opensTheScreen}
            label={name}
            value={value}
            onSave={typed => save(month, typed)}
            invalid={error !== null}
            onError={setError}
            onNext={() => onFocusRow(index + 1)}
          />
        }>
        {surprise && (
          <Notice
            kind="warning"
            message={`Saved. That is well ${surprise} ${expected.range ? `the likely ${formatRange(expected.range)}` : 'the forecast'}. Is it right?`}>
            <Pill label="Fix it" onPress={() => onFocusRow(index)} />
            {!tag && (
              <Pill label="Promotion" onPress={() => tagAs('pastPromo')} />
            )}
            {!tag && (
              <Pill label="Special event" onPress={() => tagAs('special')} />
            )}
            <Pill label="Keep it" onPress={() => setKeptValue(value)} />
          </Notice>
        )}
      </EntryRow>
    );
  },
);
