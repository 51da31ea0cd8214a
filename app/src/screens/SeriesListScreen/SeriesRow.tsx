import { addMonths, type Month } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import React, { memo } from 'react';
import { shallowEqual } from 'react-redux';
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
import { expectedOf, reasonsOf } from '../../series/attention';
import { soFarOf, wordSoFar } from '../../series/soFar';
import { timelineOf } from '../../series/year/timeline';
import {
  selectCachedForecast,
  selectFreshForecast,
} from '../../store/selectors/forecasts';
import { selectDoc } from '../../store/selectors/series';
import { selectBadges, type Badges } from '../../store/selectors/sync';
import { accentOfSeries } from '../../styles';
import type { CachedForecast } from '../../types/cachedForecast';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatMonth, formatNearMonth } from '../../utils/formatDate';
import {
  formatRounded,
  roundingFor,
  type NumberFormat,
} from '../../utils/formatNumber';
import { badgeChipsOf, reasonChipOf } from './chips';

interface SeriesRowProps {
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

interface RowViewProps extends Omit<SeriesRowProps, 'seriesId'> {
  doc: SeriesDoc;
  cached: CachedForecast | undefined;
  /** Undefined until there is one of the series as it is now. */
  forecast: Forecast | undefined;
  badges: Badges;
}

const RowView: React.FC<RowViewProps> = memo(
  ({
    doc,
    cached,
    forecast,
    badges,
    thisMonth,
    format,
    showReasons,
    showMiss,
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
    const expected = showMiss ? expectedOf(doc, cached) : null;
    const chips: ChipProps[] = [
      ...(soFar
        ? [{ label: wordSoFar(soFar), accent: 'violet' as const }]
        : []),
      ...badgeChipsOf(badges),
      ...(expected === null
        ? []
        : [{ label: `Forecast was ${formatRounded(expected)}` }]),
      ...(showReasons
        ? reasonsOf(doc, cached, addMonths(thisMonth, -1), accountId).map(
            reasonChipOf,
          )
        : []),
    ];
    const summary = {
      name,
      note: compact([
        unit,
        next &&
          `${formatNearMonth(next.month, thisMonth)} ${next.source} ${formatRounded(roundingFor(doc.observations.values)(next.value))}`,
      ]).join(' · '),
      chips,
      values: doc.observations.values,
      accent: accentOfSeries(seriesId),
      figure: last ? format(last.value) : '',
      caption: last ? formatMonth(last.month) : 'No values yet',
    };

    return selected === undefined ? (
      <SwipeRow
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
    );
  },
);

/** Selects apart from drawing, so that leaving the list redraws no row. */
export const SeriesRow: React.FC<SeriesRowProps> = ({
  seriesId,
  ...viewProps
}) => {
  const needsForecast = viewProps.showReasons || viewProps.showMiss;
  const row = useScreenSelector(state => {
    const doc = selectDoc(state, seriesId);
    const cached = needsForecast
      ? selectCachedForecast(state, seriesId)
      : undefined;
    return (
      doc && {
        doc,
        cached,
        forecast: selectFreshForecast(state, doc)?.forecast,
        badges: selectBadges(state, doc),
      }
    );
  }, shallowEqual);
  return row ? <RowView {...row} {...viewProps} /> : null;
};
