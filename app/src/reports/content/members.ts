import { mapInSteps, type Steps } from '@monthcast/domain';
import type { RankedMember } from '../../series/group/ranking';
import { wordRate } from '../../series/group/wording';
import { changeOnLastYear, totalOf } from '../../series/year/totals';
import { wordChange } from '../../series/year/wording';
import type { Year } from '../../series/year/year';
import { briefFormatOf } from '../../utils/formatColumn';
import { formatYear } from '../../utils/formatDate';
import { formatRounded } from '../../utils/formatNumber';
import type { ReportSection } from '../types';

export interface NamedMember extends RankedMember {
  name: string;
  unit: string;
}

/** A group's members by size, each as it counts in the total. */
export function* membersSectionSteps(
  members: readonly NamedMember[],
  year: Year,
): Steps<ReportSection> {
  const lines = yield* mapInSteps(
    members,
    ({ name, unit, factor, timeline }) => {
      const total = totalOf(timeline, year.months);
      const change = total && changeOnLastYear(timeline, total);
      return {
        name,
        note: (total && wordRate(total.value, unit, factor)) ?? '',
        change: change ? wordChange(change, year.first) : '',
        value: total && factor * total.value,
      };
    },
  );
  const format = briefFormatOf(lines.map(({ value }) => value));
  return {
    title: 'Members',
    table: {
      headings: ['Member', '', 'Change', formatYear(year.first)],
      widths: [3, 1.6, 2, 1.2],
      figures: [1, 2, 3],
      rows: lines.map(({ name, note, change, value }) => [
        name,
        note,
        change,
        value === null ? 'No data' : format(value),
      ]),
      total: [
        'Total',
        '',
        year.change ? wordChange(year.change, year.first) : '',
        year.total ? formatRounded(year.total.value) : '',
      ],
    },
  };
}
