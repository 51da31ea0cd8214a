import { useMemo } from 'react';
import { useGroupFigures } from '../../hooks/useGroupFigures';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import type { Group } from '../../series/group/tree';
import type { Subject } from '../../series/review/outlook';
import { timelineOf } from '../../series/year/timeline';
import { selectFreshForecast } from '../../store/selectors/forecasts';
import { selectWeightedDocs } from '../../store/selectors/groups';
import {
  selectHeadline,
  selectPinnedGroup,
} from '../../store/selectors/planning';

/** The group that the review is limited to, or else what the home screen leads with. */
export const useSubject = (within: Group | undefined): Subject | undefined => {
  const pinned = useScreenSelector(selectPinnedGroup);
  const group = within ?? pinned;
  const figures = useGroupFigures(group?.id ?? '');
  const members = useScreenSelector(
    state => group && selectWeightedDocs(state, group.id),
  );
  const doc = useScreenSelector(selectHeadline);
  const forecast = useScreenSelector(
    state => doc && selectFreshForecast(state, doc)?.forecast,
  );

  return useMemo(() => {
    if (group && members) {
      return {
        name: group.name,
        unit: group.unit,
        members,
        timeline: figures?.timeline,
        parts: figures?.total.parts,
      };
    }
    return (
      doc && {
        name: doc.series.name,
        unit: doc.series.unit,
        members: [{ doc, factor: 1 }],
        timeline: forecast && timelineOf(doc, forecast),
      }
    );
  }, [doc, figures, forecast, group, members]);
};
