import type { Steps } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import {
  wordChange,
  wordLikely,
  wordOutlook,
  wordStanding,
  wordTarget,
  wordToDate,
} from '../../series/year/wording';
import type { Year } from '../../series/year/year';
import { formatYear } from '../../utils/formatDate';
import { formatRounded, withUnit } from '../../utils/formatNumber';
import type { Report, ReportSubject } from '../types';
import { assumptionsSectionSteps } from './assumptions';
import { membersSectionSteps, type NamedMember } from './members';
import { monthsSectionOf } from './months';
import { recordSectionOf } from './record';

const linesOf = ({ timeline }: ReportSubject, year: Year): string[] =>
  compact([
    compact([
      year.total?.range && wordLikely(year.total.range),
      wordToDate(timeline, year),
      year.change && wordChange(year.change, year.first),
    ]).join(' · '),
    year.target &&
      `${wordTarget(timeline, year, year.target)}. ${wordStanding(timeline, year.target)}.`,
  ]);

/** How a year of a series or a group will end. `members` is a group's own. */
export function* yearReportSteps(
  subject: ReportSubject,
  year: Year,
  { subtitle, members }: { subtitle: string; members?: readonly NamedMember[] },
): Steps<Report> {
  const { name, unit, timeline } = subject;
  const { total } = year;
  return {
    title: name,
    subtitle,
    lead: {
      label: total
        ? wordOutlook(timeline, year, total)
        : `There are no figures for ${formatYear(year.first)}`,
      figure: total ? withUnit(formatRounded(total.value), unit) : '–',
      lines: linesOf(subject, year),
    },
    sections: compact([
      monthsSectionOf(subject, year),
      members && (yield* membersSectionSteps(members, year)),
      yield* assumptionsSectionSteps(subject.members, year),
      recordSectionOf(subject),
    ]),
  };
}
