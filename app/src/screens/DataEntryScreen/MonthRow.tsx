import type { EventKind, Month } from '@monthcast/domain';
import React, { memo, useLayoutEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { AmountCell } from '../../components/AmountCell';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EntryRow } from '../../components/EntryRow';
import { EventChip } from '../../components/EventChip';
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
  eventKind: EventKind | undefined;
  editable: boolean;
  focusRequest: FocusRequest | null;
  onSave: (month: Month, value: number | null) => void;
  onPaste: (month: Month, text: string) => void;
  onNext: (month: Month) => void;
}

export const MonthRow: React.FC<MonthRowProps> = memo(
  ({
    seriesId,
    month,
    value,
    eventKind,
    editable,
    focusRequest,
    onSave,
    onPaste,
    onNext,
  }) => {
    const input = useRef<TextInput>(null);
    const [error, setError] = useState<string | null>(null);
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
            {eventKind && <EventChip kind={eventKind} />}
          </Wrap>
        }
        cell={
          <AmountCell
            ref={input}
            label={formatMonth(month)}
            value={value}
            editable={editable}
            autoFocus={focusRequest !== null}
            onSave={typed => onSave(month, typed)}
            invalid={error !== null}
            onError={setError}
            onNext={() => onNext(month)}
            onPasteMany={text => onPaste(month, text)}
          />
        }>
        {corrected !== undefined && (
          <AppText variant="caption" tone="muted" align="right">
            Corrected to the fitted value, {formatEstimate(corrected)}
          </AppText>
        )}
      </EntryRow>
    );
  },
);
