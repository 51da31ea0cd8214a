import type { YearlyPattern } from '@monthcast/domain';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useOffer } from '../../hooks/useOffer';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSteps } from '../../hooks/useSteps';
import {
  isOpenToPattern,
  offeredPatternSteps,
} from '../../series/patternOffer';
import {
  selectGroupLenders,
  selectSeasonalDocs,
} from '../../store/selectors/offers';
import type { SeriesDoc } from '../../types/seriesDoc';

/** Null if there is none to offer, and undefined while that is worked out. */
export const useOfferedPattern = (
  doc: SeriesDoc,
): YearlyPattern | null | undefined => {
  const wanted = useOffer('pattern', doc).allowed && isOpenToPattern(doc);
  const seasonalDocs = useScreenSelector(state =>
    wanted ? selectSeasonalDocs(state) : null,
  );
  const groups = useScreenSelector(
    state => selectGroupLenders(state, wanted ? [doc.series.id] : []),
    shallowEqual,
  );
  const search = useMemo(
    () => seasonalDocs && { doc, seasonalDocs, groups },
    [doc, groups, seasonalDocs],
  );
  const pattern = useSteps(offeredPatternSteps, search);
  return wanted ? pattern : null;
};
