import type { Month, SeriesEvent } from '@monthcast/domain';
import React, {
  memo,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  AmountCell,
  type ActiveCell,
  type AmountCellHandle,
} from '../../components/AmountCell';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EntryRow } from '../../components/EntryRow';
import { EventChip } from '../../components/EventChip';
import { Pill } from '../../components/Pill/Pill';
import { TagQuestion } from '../../components/TagQuestion';
import { useWhatHappened } from '../../components/WhatHappenedSheet';
import { Wrap } from '../../components/Wrap';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCorrectedValue } from '../../store/selectors/forecasts';
import { formatMonth } from '../../utils/formatDate';
import { formatEstimate } from '../../utils/formatNumber';
import type { FocusRequest } from './useMonthGrid';

interface MonthRowProps {
  seriesId: string;
  month: Month;
  value: number | null;
  /** Under the cell, for a month that has or may have a figure so far. */
  note: ReactNode;
  event: SeriesEvent | undefined;
  editable: boolean;
  focusRequest: FocusRequest | null;
  activeCell: ActiveCell;
  onSave: (month: Month, value: number | null, pastedOver: boolean) => void;
  onPaste: (month: Month, text: string) => void;
  onNext: (month: Month) => void;
}

export const MonthRow: React.FC<MonthRowProps> = memo(
  ({
    seriesId,
    month,
    value,
    note,
    event,
    editable,
    focusRequest,
    activeCell,
    onSave,
    onPaste,
    onNext,
  }) => {
    const input = useRef<AmountCellHandle>(null);
    const [error, setError] = useState<string | null>(null);
    const ask = useWhatHappened(seriesId);
    const corrected = useAppSelector(state =>
      selectCorrectedValue(state, seriesId, month),
    );

    useLayoutEffect(() => {
      if (focusRequest) {
        input.current?.focus();
      }
    }, [focusRequest]);

    return (
      <EntryRow
        error={error}
        title={
          <Wrap>
            <AppText variant="rowTitle">{formatMonth(month)}</AppText>
            {corrected !== undefined && <Chip label="Outlier" accent="red" />}
            {event && <EventChip kind={event.kind} />}
          </Wrap>
        }
        cell={
          <AmountCell
            ref={input}
            label={formatMonth(month)}
            value={value}
            editable={editable}
            autoFocus={focusRequest !== null}
            activeCell={activeCell}
            onSave={(typed, pastedOver) => onSave(month, typed, pastedOver)}
            invalid={error !== null}
            onError={setError}
            onNext={() => onNext(month)}
            onPasteMany={text => onPaste(month, text)}
          />
        }>
        {note}
        {corrected !== undefined && (
          <Wrap spread>
            <AppText variant="caption" tone="muted">
              Corrected to the fitted value, {formatEstimate(corrected)}
            </AppText>
            {editable && (
              <Pill
                label="What happened?"
                on="card"
                onPress={() => {
                  activeCell.current?.save();
                  ask(month);
                }}
              />
            )}
          </Wrap>
        )}
        {event && editable && (
          <TagQuestion key={event.id} event={event} value={value} />
        )}
      </EntryRow>
    );
  },
);
