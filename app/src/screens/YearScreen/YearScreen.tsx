import React from 'react';
import { useCalendar } from '../../hooks/useCalendar';
import { useEdit } from '../../hooks/useEdit';
import { useForecast } from '../../hooks/useForecast';
import { useRights } from '../../hooks/useRights';
import { setValues } from '../../series/edits';
import { changePlanning, planningOf } from '../../series/planning';
import { wordCaveats } from '../../series/year/wording';
import type { SeriesProps } from '../../types/navigation';
import { TotalRuleCard } from './TotalRuleCard';
import { YearView } from './YearView';

export const YearScreen: React.FC<SeriesProps> = ({ doc }) => {
  const { isOwner } = useRights(doc);
  const { thisMonth } = useCalendar();
  const edit = useEdit(doc.series.id);
  const { timeline, pending, ready } = useForecast(doc);
  const rule = timeline.totalRule;
  const isGuess = rule !== 'sum' && planningOf(doc).totalRule === null;

  return (
    <YearView
      subject={doc.series}
      timeline={pending ? undefined : timeline}
      pendingLabel="Forecasting…"
      caveatsOf={year => wordCaveats(year, thisMonth, ready !== null)}
      onTargets={
        isOwner
          ? (entries, message) =>
              edit(setValues('targets', entries), { message })
          : undefined
      }>
      <TotalRuleCard
        rule={rule}
        guessedFrom={isGuess ? 'its name' : null}
        onChoose={
          isOwner
            ? (totalRule, message) =>
                edit(changePlanning({ totalRule }), { message })
            : undefined
        }
      />
    </YearView>
  );
};
