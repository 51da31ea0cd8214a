import { inBatches, LIMITS, type Steps } from '@monthcast/domain';
import { memoize } from 'es-toolkit';
import { sameName } from '../cells/cell';
import { withoutDates } from '../cells/titles';
import { spellUnit } from '../cells/units';
import type { Block } from '../layout/blocks';
import type { FoundSeries, Warning } from '../types';
import { shorten } from '../wording';
import { judge } from './judge';
import type { Line } from './line';
import { uniqueNames } from './names';
import { profitSharesOf, type ProfitShare } from './profit';

export const startsTicked = ({ kind, warning }: FoundSeries): boolean =>
  kind === 'main' && !warning;

const LINES_PER_BATCH = 20;

interface Built {
  series: FoundSeries[];
  /** Those without a single value that can be stored. */
  lost: (Pick<FoundSeries, 'name' | 'tableAt' | 'columnId'> & {
    warning: Warning;
  })[];
}

/** The series of all the tables, whose lines are given table by table. */
export function* buildSeries(linesByTable: readonly Line[][]): Steps<Built> {
  const lines = linesByTable.flatMap((own, tableAt) =>
    own.map(line => ({ line, tableAt })),
  );
  yield 0;
  const names = uniqueNames(lines.map(({ line }) => line));
  const shares: Map<Line, ProfitShare>[] = [];
  for (const own of linesByTable) {
    shares.push(yield* profitSharesOf(own));
  }
  const nameOf = memoize(
    (line: Line) => names[lines.findIndex(one => one.line === line)],
  );
  // With nothing under them, the totals are what the user came for.
  const onlyTotals = lines.every(({ line }) => line.total === 'certain');
  const origins = new Map<Block, string>();
  const built: Built = { series: [], lost: [] };

  yield* inBatches(
    lines.length,
    at => {
      const { line, tableAt } = lines[at];
      const { mapped, block } = line;
      const { warning, kept, leftOut, sign } = judge(line);
      const share = shares[tableAt].get(line);
      if (!kept) {
        built.lost.push(
          ...(warning
            ? [{ name: names[at], warning, tableAt, columnId: mapped.id }]
            : []),
        );
        return;
      }
      const origin =
        origins.get(block) ??
        [block.sheet.file, block.sheet.name, block.title]
          .map(withoutDates)
          .join('\n');
      origins.set(block, origin);
      const kind = mapped.taken ? 'main' : 'offered';
      built.series.push({
        name: names[at],
        unit: shorten(
          line.unit || spellUnit(line.cellUnits[0] ?? ''),
          LIMITS.unitLength,
        ),
        group: shorten(line.category, LIMITS.nameLength),
        factor: sign * (share?.sign ?? 1),
        profitName: share ? nameOf(share.of) : null,
        start: kept.start,
        values: kept.values,
        kind: line.total === 'certain' && !onlyTotals ? 'total' : kind,
        warning,
        leftOut,
        tableAt,
        columnId: mapped.id,
        method: mapped.method,
        identity: {
          measure: line.measureId,
          key: line.key,
          labels: sameName(line.labels.join('\n')),
          origin,
        },
      });
    },
    LINES_PER_BATCH,
  );
  return built;
}
