import React from 'react';
import { AppText } from '../../components/AppText';
import { MonthBars } from '../../components/MonthBars';
import { CALENDAR, formatMonthName } from '../../utils/formatDate';
import { formatRounded, withSign } from '../../utils/formatNumber';

interface SeasonBarsProps {
  /** January first. */
  effects: readonly number[];
}

export const SeasonBars: React.FC<SeasonBarsProps> = ({ effects }) => {
  const say = (at: number) =>
    `${formatMonthName(CALENDAR[at])} (${withSign(effects[at], formatRounded)})`;

  return (
    <>
      <MonthBars
        effects={effects}
        label={`Seasonal effects: ${effects.map((_, at) => say(at)).join(', ')}`}
      />
      <AppText tone="muted">
        What each month adds to the level. The peak is{' '}
        {say(effects.indexOf(Math.max(...effects)))}, and the low is{' '}
        {say(effects.indexOf(Math.min(...effects)))}.
      </AppText>
    </>
  );
};
