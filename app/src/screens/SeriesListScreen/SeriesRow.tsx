import { addMonths, type Month } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import React, { memo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  CardSlice,
  type SlicePosition,
} from '../../components/CardSlice/CardSlice';
import type { ChipProps } from '../../components/Chip';
import { removalVerbOf, RemoveDialog } from '../../components/RemoveDialog';
import { SeriesSummary, spokenSummary } from '../../components/SeriesSummary';
import { SwipeRow } from '../../components/SwipeRow';
import { Touchable } from '../../components/Touchable';
import type { Forecast } from '../../forecast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlay } from '../../hooks/useOverlay';
import { useRights } from '../../hooks/useRights';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { lastActualOf } from '../../records/column';
import { newestMonthOf } from '../../series/eventTiming';
import { isDiscontinued } from '../../series/planning';
import { wordExpected } from '../../series/review/expected';
import type { MonthResult } from '../../series/review/result';
import { reasonChipOf } from '../../series/review/wording';
import { soFarOf, wordSoFar } from '../../series/soFar';
import { timelineOf } from '../../series/year/timeline';
import { selectFreshForecast } from '../../store/selectors/forecasts';
import { selectResult } from '../../store/selectors/review';
import { selectDoc } from '../../store/selectors/series';
import { selectBadges, type Badges } from '../../store/selectors/sync';
import { accentOfSeries } from '../../styles';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatMonth, formatNearMonth } from '../../utils/formatDate';
import {
  formatRounded,
  roundingFor,
  type NumberFormat,
} from '../../utils/formatNumber';
import { badgeChipsOf } from './chips';

interface SeriesRowProps extends SlicePosition {
  seriesId: string;
  thisMonth: Month;
  /** The same for every row, so that their figures have the same decimals. */
  format: NumberFormat;
  showReasons: boolean;
  showMiss: boolean;
  /** Undefined unless series are being selected. */
  selected: boolean | undefined;
  onToggle: (seriesId: string) => void;
}

interface RowViewProps extends Omit<SeriesRowProps, 'seriesId' | 'showMiss'> {
  doc: SeriesDoc;
  /** Only where the list is about misses. */
  result: MonthResult | undefined;
  /** Undefined until there is one of the series as it is now. */
  forecast: Forecast | undefined;
  badges: Badges;
}

const RowView: React.FC<RowViewProps> = memo(
  ({
    doc,
    result,
    forecast,
    badges,
    first,
    last: isLast,
    thisMonth,
    format,
    showReasons,
    selected,
    onToggle,
  }) => {
    const navigation = useAppNavigation();
    const open = useOverlay();
    const { accountId } = useRights(doc);
    const { id: seriesId, name, unit } = doc.series;
    const last = lastActualOf(doc.observations);
    const timeline = timelineOf(doc, forecast, 1);
    const next = timeline.figureAt(timeline.nextMonth);
    const soFar = soFarOf(doc, thisMonth);

    const chips: ChipProps[] = [
      ...(soFar
        ? [{ label: wordSoFar(soFar), accent: 'violet' as const }]
        : []),
      ...badgeChipsOf(badges),
      ...compact([
        isDiscontinued(doc) && { label: 'Discontinued' },
        showReasons &&
          result?.reason &&
          reasonChipOf(result.reason, result.month),
        result?.expected && { label: wordExpected(result.expected) },
      ]),
    ];
    const summary = {
      name,
      note: compact([
        unit,
        next &&
          !isDiscontinued(doc) &&
          `${formatNearMonth(next.month, thisMonth)} ${next.source} ${formatRounded(roundingFor(doc.observations.values)(next.value))}`,
      ]).join(' · '),
      chips,
      values: doc.observations.values,
      accent: accentOfSeries(seriesId),
      figure: last ? format(last.value) : '',
      caption: last ? formatMonth(last.month) : 'No values yet',
    };

    return (
      <CardSlice first={first} last={isLast}>
        {selected === undefined ? (
          <SwipeRow
            subject={seriesId}
            label={spokenSummary(summary)}
            onPress={() => navigation.navigate('SeriesDetail', { seriesId })}
            onLongPress={() => onToggle(seriesId)}
            actionLabel={removalVerbOf(doc, accountId)}
            onAction={() => open(<RemoveDialog docs={[doc]} />)}>
            <SeriesSummary {...summary} />
          </SwipeRow>
        ) : (
          <Touchable
            role="checkbox"
            aria-checked={selected}
            label={spokenSummary(summary)}
            onPress={() => onToggle(seriesId)}>
            <SeriesSummary {...summary} ticked={selected} />
          </Touchable>
        )}
      </CardSlice>
    );
  },
);

/** Selects apart from drawing, so that leaving the list redraws no row. */
export const SeriesRow: React.FC<SeriesRowProps> = memo(
  ({ seriesId, showMiss, ...viewProps }) => {
    const { showReasons, thisMonth } = viewProps;
    const row = useScreenSelector(state => {
      const doc = selectDoc(state, seriesId);
      const month = showReasons
        ? addMonths(thisMonth, -1)
        : showMiss && doc && newestMonthOf(doc);
      return (
        doc && {
          doc,
          result: month ? selectResult(state, doc, month) : undefined,
          forecast: selectFreshForecast(state, doc)?.forecast,
          badges: selectBadges(state, doc),
        }
      );
    }, shallowEqual);
    return row ? <RowView {...row} {...viewProps} /> : null;
  },
);
