import type { EventKind } from '@monthcast/domain';
import React, { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { v4 as uuid } from 'uuid';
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
import { Wrap } from '../../components/Wrap';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useEdit } from '../../hooks/useEdit';
import { useEntry } from '../../hooks/useEntry';
import { useSteps } from '../../hooks/useSteps';
import { valueAt } from '../../records/column';
import { surpriseOf } from '../../series/attention';
import {
  addEvent,
  changeEvent,
  inTurn,
  liveEventsOf,
} from '../../series/edits';
import {
  confirmActual,
  earlyActualOf,
  makeWhole,
  setActuals,
  soFarOf,
  wordSoFar,
} from '../../series/soFar';
import { selectDoc } from '../../store/selectors/series';
import { formatRange } from '../../utils/formatColumn';
import { formatDay } from '../../utils/formatDate';
import { formatRounded } from '../../utils/formatNumber';
import {
  answeringTagOf,
  earlierForecastSteps,
  expectedRowOf,
  unansweredValueOf,
  type Answer,
  type Closing,
} from './closing';
import { useStyles } from './styles';

interface ClosingRowProps {
  closing: Closing;
  answer: Answer | undefined;
  first: boolean;
  cells: Map<Closing, AmountCellHandle | null>;
  activeCell: ActiveCell;
  onAnswer: (closing: Closing, answer: Answer) => void;
  onNext: (closing: Closing) => void;
  onQueryLayout?: () => void;
}

export const ClosingRow: React.FC<ClosingRowProps> = memo(
  ({
    closing,
    answer,
    first,
    cells,
    activeCell,
    onAnswer,
    onNext,
    onQueryLayout,
  }) => {
    const styles = useStyles();
    const { before, month } = closing;
    const { id, name, unit } = before.series;
    const edit = useEdit(id);
    const { save: saveActual } = useEntry(id);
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
    const unanswered = unansweredValueOf(doc, month, answer);
    const surprise =
      unanswered !== null && expected && surpriseOf(unanswered, expected);

    const tagAs = (kind: EventKind) => {
      const tagId = uuid();
      edit(addEvent(month, kind, '', tagId));
      onAnswer(closing, { tagId });
    };
    // A tag that explained one value does not explain its correction.
    const save = (value: number | null, pastedOver: boolean) => {
      const outdated = answeringTagOf(doc, answer);
      if (outdated) {
        edit(
          inTurn([
            setActuals([{ month, value }]),
            changeEvent(outdated.id, { deleted: true }),
          ]),
          { message: 'Value changed, and its tag removed' },
        );
      } else {
        saveActual(month, value, pastedOver);
      }
    };

    return (
      <EntryRow
        error={error}
        title={
          <View style={styles.title}>
            <AppText variant="rowTitle">{name}</AppText>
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
            ref={cell => {
              cells.set(closing, cell);
            }}
            autoFocus={opensTheScreen}
            label={name}
            value={valueAt(doc.observations, month)}
            activeCell={activeCell}
            onSave={save}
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
        {surprise && (
          <View onLayout={onQueryLayout}>
            <Notice
              kind="warning"
              message={`Saved. That is well ${surprise} ${expected.range ? `the likely ${formatRange(expected.range)}` : 'the forecast'}. Is it right?`}>
              <Pill
                label="Fix it"
                onPress={() => cells.get(closing)?.focus()}
              />
              {!tag && (
                <Pill label="Promotion" onPress={() => tagAs('pastPromo')} />
              )}
              {!tag && (
                <Pill label="Special event" onPress={() => tagAs('special')} />
              )}
              <Pill
                label="Keep it"
                onPress={() => onAnswer(closing, { keptValue: unanswered })}
              />
            </Notice>
          </View>
        )}
      </EntryRow>
    );
  },
);
