import { addMonths, monthsFrom } from '@monthcast/domain';
import { compact, dropWhile } from 'es-toolkit';
import React, { useMemo } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Chart } from '../../components/Chart/Chart';
import type { ChartMonth } from '../../charts/chartMonths';
import { Chip } from '../../components/Chip/Chip';
import { EventChip } from '../../components/EventChip/EventChip';
import { Touchable } from '../../components/Touchable/Touchable';
import { useWhatHappened } from '../../components/WhatHappenedSheet';
import { Wrap } from '../../components/Wrap/Wrap';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { valueAt } from '../../records/column';
import { liveEventsOf } from '../../series/edits';
import { newestMonthOf } from '../../series/eventTiming';
import { wordExpected } from '../../series/review/expected';
import type { MonthResult } from '../../series/review/result';
import { reasonChipOf } from '../../series/review/wording';
import { formatRange } from '../../utils/formatColumn';
import {
  formatBrief,
  formatRounded,
  withSign,
  withUnit,
} from '../../utils/formatNumber';
import { useStyles } from './styles';

interface QueueCardProps {
  result: MonthResult;
  onAccept: () => void;
}

const MONTHS_CHARTED = 13;

const monthsOf = ({ doc, month, expected }: MonthResult): ChartMonth[] => {
  const last = expected ? month : [month, newestMonthOf(doc)].sort()[0];
  return dropWhile(
    monthsFrom(addMonths(last, 1 - MONTHS_CHARTED), MONTHS_CHARTED).map(
      one => ({
        month: one,
        actual: valueAt(doc.observations, one),
        forecast: (one === month ? expected?.final : null) ?? null,
        range: one === month ? expected?.range : null,
      }),
    ),
    ({ actual }) => actual === null,
  );
};

export const QueueCard: React.FC<QueueCardProps> = ({ result, onAccept }) => {
  const { doc, month, actual, expected, miss, reason } = result;
  const { id: seriesId, name, unit } = doc.series;
  const styles = useStyles();
  const navigation = useAppNavigation();

  const ask = useWhatHappened(seriesId);
  const months = useMemo(() => monthsOf(result), [result]);
  const event = liveEventsOf(doc).find(one => one.month === month);
  const likely = expected?.source !== 'plan' && expected?.range;

  return (
    <Card>
      <Touchable
        label={null}
        accessibilityHint="Opens the series"
        onPress={() => navigation.navigate('SeriesDetail', { seriesId })}>
        <Wrap spread>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="value">
            {actual === null ? 'No value' : withUnit(formatBrief(actual), unit)}
          </AppText>
        </Wrap>
        {expected && (
          <Wrap spread>
            <AppText variant="caption" tone="muted">
              {compact([
                wordExpected(expected),
                likely && `likely ${formatRange(likely)}`,
              ]).join(' · ')}
            </AppText>
            <AppText variant="caption" tone="muted">
              {withSign(miss, formatRounded)}
            </AppText>
          </Wrap>
        )}
      </Touchable>
      <Wrap>
        {reason && <Chip {...reasonChipOf(reason, month)} />}
        {event && <EventChip kind={event.kind} />}
      </Wrap>
      {months.length > 0 && (
        <Chart months={months} height={100} legend={false} />
      )}
      <Wrap>
        <Button
          variant="secondary"
          label="What happened?"
          style={styles.answer}
          onPress={() => ask(month)}
        />
        <Button
          label={actual === null ? 'Leave it empty' : 'It’s right'}
          style={styles.answer}
          onPress={onAccept}
        />
      </Wrap>
    </Card>
  );
};
