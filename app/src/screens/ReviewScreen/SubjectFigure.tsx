import type { Month } from '@monthcast/domain';
import React, { memo } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Figure } from '../../components/Figure/Figure';
import { Wrap } from '../../components/Wrap/Wrap';
import type { Subject } from '../../series/review/outlook';
import { wordMonthOf } from '../../series/review/wording';

interface SubjectFigureProps {
  subject: Subject;
  month: Month;
}

/** The month against what was planned, the target and last year. */
export const SubjectFigure: React.FC<SubjectFigureProps> = memo(
  ({ subject, month }) => {
    const { label, figure, lines } = wordMonthOf(subject, month);
    return (
      <>
        <Figure
          label={label}
          figure={figure ?? (subject.timeline ? '–' : '…')}
          unit={figure ? subject.unit : undefined}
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
