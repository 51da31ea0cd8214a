import { mapInSteps, yearOf, type Month, type Steps } from '@monthcast/domain';
import { compact, lowerFirst } from 'es-toolkit';
import { isPromotion } from '../../forecast';
import { liveEventsOf } from '../../series/edits';
import { overrideNoteOf } from '../../series/overrides';
import { isDiscontinued, planningOf } from '../../series/planning';
import { wasShown } from '../../series/review/expected';
import { outlookMoveOf } from '../../series/review/outlook';
import type { MonthResult } from '../../series/review/result';
import {
  wordClosed,
  wordMonthOf,
  wordOutlookMove,
} from '../../series/review/wording';
import { yearHolding, yearIn } from '../../series/year/year';
import { listFormatOf } from '../../utils/formatColumn';
import { formatMonthName } from '../../utils/formatDate';
import { withSign, withUnit } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';
import { sortedBy } from '../../utils/sortedBy';
import type { Report, ReportSection, ReportSubject } from '../types';
import { yearReportSteps } from './year';

interface ReviewFacts {
  month: Month;
  yearStart: number;
  /** The group that it is limited to. */
  within: string | undefined;
  results: readonly MonthResult[];
  queue: readonly MonthResult[];
  weightOf: (result: MonthResult) => number;
}

/** What has been said of the month, or that it is still to be looked at. */
const wordState = (
  { doc, month, reviewed }: MonthResult,
  isQueued: boolean,
): string => {
  const said = compact([
    ...liveEventsOf(doc)
      .filter(event => event.month === month)
      .map(
        event =>
          event.label || (isPromotion(event) ? 'Promotion' : 'Special event'),
      ),
    planningOf(doc).newNormals.includes(month) && 'New normal',
    isDiscontinued(doc) && 'Discontinued',
    overrideNoteOf(doc, month),
    isQueued && 'To look at',
  ]);
  return said.join('; ') || (reviewed ? 'Reviewed' : '');
};

function* seriesSectionSteps({
  results,
  queue,
  weightOf,
}: ReviewFacts): Steps<ReportSection> {
  const queued = new Set(queue);
  const listed = results.filter(
    one => one.actual !== null || one.reviewed || queued.has(one),
  );
  const shownOf = ({ expected }: MonthResult) =>
    expected && wasShown(expected) ? expected.final : null;
  const format = listFormatOf(listed.map(({ actual }) => actual));
  const rows = yield* mapInSteps(
    sortedBy(listed, one => (shownOf(one) === null ? 1 : -weightOf(one))),
    result => {
      const { doc, actual, miss } = result;
      const shown = shownOf(result);
      return [
        doc.series.name,
        doc.series.unit,
        shown === null ? '' : format(shown),
        actual === null ? 'No value' : format(actual),
        shown === null ? '' : withSign(miss, format),
        wordState(result, queued.has(result)),
      ];
    },
  );
  return {
    title: 'Largest differences first',
    table: {
      headings: [
        'Series',
        'Unit',
        'Forecast or plan',
        'Actual',
        'Difference',
        '',
      ],
      widths: [2.6, 0.9, 1.5, 1.1, 1.1, 2.2],
      figures: [2, 3, 4],
      rows,
    },
  };
}

/** A month against what was said of it, and the year that it leaves. */
export function* reviewReportSteps(
  subject: ReportSubject | undefined,
  facts: ReviewFacts,
): Steps<Report> {
  const { month, yearStart, within, results } = facts;
  const heading = {
    title: `${formatMonthName(month)} ${yearOf(month)} review`,
    subtitle: compact([within, wordClosed(results)]).join(' · '),
  };
  const series = yield* seriesSectionSteps(facts);
  if (!subject) {
    return {
      ...heading,
      lead: { label: 'No series has a forecast yet', figure: '–', lines: [] },
      sections: [series],
    };
  }

  const { label, figure, lines } = wordMonthOf(subject, month);
  const year = yearIn(subject.timeline, yearHolding(month, yearStart));
  const {
    lead,
    sections: [months, ...rest],
  } = yield* yearReportSteps(subject, year, heading);
  const move = outlookMoveOf(subject, month, yearStart);
  const moved = move && wordOutlookMove(move, month);
  const outlook = [
    joinSentences(
      year.total && `${lead.label} ${lead.figure}.`,
      moved && `${moved.title} ${lowerFirst(moved.caption)}.`,
    ),
    ...lead.lines,
  ];
  return {
    ...heading,
    lead: {
      label,
      figure: figure ? withUnit(figure, subject.unit) : '–',
      lines: compact([lines.join(' · ')]),
    },
    sections: [
      {
        ...months,
        title: `${subject.name}: ${months.title}`,
        paragraphs: compact([...outlook, ...(months.paragraphs ?? [])]),
      },
      series,
      ...rest.map(section => ({
        ...section,
        title: `${subject.name}: ${lowerFirst(section.title)}`,
      })),
    ],
  };
}
