import { compact } from 'es-toolkit';
import React from 'react';
import { AppText } from '../../components/AppText';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Wrap } from '../../components/Wrap';
import { usePin } from '../../hooks/usePin';
import { useThisYear } from '../../hooks/useThisYear';
import type { Timeline } from '../../series/year/timeline';
import {
  wordAgainstTarget,
  wordChange,
  wordOutlook,
  wordToDate,
} from '../../series/year/wording';
import { leadingYearIn, type Year } from '../../series/year/year';
import { formatRounded } from '../../utils/formatNumber';
import { useStyles } from './styles';
import { YearProgress } from './YearProgress';

interface HeadlineProps {
  subject: { id: string; name: string; unit: string };
  /** Undefined while it is being worked out. */
  timeline: Timeline | undefined;
  pendingLabel: string;
  /** Why the figure is not the whole. */
  flagsOf?: (year: Year) => string[];
  onPress: () => void;
}

/** How a series' or a group's year will end. */
export const Headline: React.FC<HeadlineProps> = ({
  subject: { id, name, unit },
  timeline,
  pendingLabel,
  flagsOf,
  onPress,
}) => {
  const styles = useStyles();
  const { pinned } = usePin(id);
  const thisYear = useThisYear();
  const year = timeline && leadingYearIn(timeline, thisYear);
  const total = year?.total;
  const shown = timeline && year && total;
  const emptyLabel = timeline ? 'No values yet' : pendingLabel;

  return (
    <Touchable
      label={null}
      accessibilityHint="Opens the year"
      onPress={() => onPress()}
      style={styles.headline}>
      <Figure
        icon={pinned ? 'thumbtack' : undefined}
        label={`${name} · ${shown ? wordOutlook(timeline, year, total) : emptyLabel}`}
        figure={total ? formatRounded(total.value) : '…'}
        unit={total ? unit : undefined}
        aside={<Icon name="chevron-right" size={14} tone="soft" />}
      />
      {shown && timeline.totalRule === 'sum' && (
        <YearProgress year={year} total={total} />
      )}
      {shown && (
        <Wrap spread>
          {compact([
            wordToDate(timeline, year),
            compact([
              year.change && wordChange(year.change, year.first),
              wordAgainstTarget(timeline, year),
              ...(flagsOf?.(year) ?? []),
            ]).join(' · '),
          ]).map(words => (
            <AppText key={words} variant="emphasis" tone="soft">
              {words}
            </AppText>
          ))}
        </Wrap>
      )}
    </Touchable>
  );
};
