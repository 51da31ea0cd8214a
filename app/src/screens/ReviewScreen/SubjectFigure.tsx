import type { Month } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import React, { memo } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Figure } from '../../components/Figure/Figure';
import { Wrap } from '../../components/Wrap/Wrap';
import type { Subject } from '../../series/review/outlook';
import { savedMonthOf } from '../../series/review/record';
import { wordAgainst } from '../../series/review/wording';
import {
  changeOnActuals,
  isActual,
  isPartlyActual,
  totalOf,
} from '../../series/year/totals';
import { wordChange, wordSource } from '../../series/year/wording';
import { formatCount, formatRounded } from '../../utils/formatNumber';

interface SubjectFigureProps {
  subject: Subject;
  month: Month;
}

/** The month against what was planned, the target and last year. */
export const SubjectFigure: React.FC<SubjectFigureProps> = memo(
  ({ subject: { name, unit, members, timeline }, month }) => {
    const total = timeline && totalOf(timeline, [month]);
    const [figure] = total?.figures ?? [];
    if (!timeline || !total || !(isActual(figure) || isPartlyActual(figure))) {
      return (
        <Figure
          label={`${name} · ${timeline ? 'No value for this month' : 'Working it out'}`}
          figure={timeline ? '–' : '…'}
        />
      );
    }

    const { value } = total;
    const saved = savedMonthOf(members, month);
    const target = timeline.targetAt(month);
    const change = changeOnActuals(timeline, total);
    const againstSaved =
      saved &&
      wordAgainst(
        saved.actual,
        saved.final,
        saved.overridden ? 'the plan' : 'the forecast',
      );
    const lines = compact([
      saved &&
        (formatRounded(saved.actual) === formatRounded(value)
          ? againstSaved
          : `${againstSaved}, for ${formatCount(saved.seriesCount)} series`),
      target !== null && wordAgainst(value, target, 'the target'),
      change && wordChange(change),
    ]);

    return (
      <>
        <Figure
          label={compact([
            name,
            !isActual(figure) && wordSource(figure),
            figure.incomplete && 'Incomplete',
          ]).join(' · ')}
          figure={formatRounded(value)}
          unit={unit}
        />
        <Wrap spread>
          {lines.map(line => (
            <AppText key={line} variant="emphasis" tone="soft">
              {line}
            </AppText>
          ))}
        </Wrap>
      </>
    );
  },
);
