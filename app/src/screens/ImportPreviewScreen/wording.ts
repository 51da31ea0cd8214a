import type { PlannedRow } from '../../series/import/plan';
import type { Read, TableSource } from '../../tables';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatNames } from '../../utils/formatNames';
import { countOf, formatCount } from '../../utils/formatNumber';

export const subtitleOf = (source: TableSource | null): string => {
  const files = source?.status === 'open' ? source.files : [];
  const name =
    files.length > 1 ? countOf(files.length, 'file') : files[0]?.name;
  return [name, 'Nothing stored yet'].filter(Boolean).join(' · ');
};

export const summaryOf = (rows: readonly PlannedRow[]): string => {
  const changing = rows.filter(
    row =>
      row.ticked &&
      (row.soFar || row.plans?.length || row.newCount + row.changedCount > 0),
  );
  const added = changing.filter(({ target }) => !target).length;
  return `${formatCount(added)} new · ${formatCount(changing.length - added)} to update`;
};

export const notesOf = (
  { notes }: Read,
  skipped: readonly string[],
  missing: readonly SeriesDoc[],
): string =>
  [
    missing.length > 0 &&
      `No longer in the file: ${formatNames(missing.map(doc => doc.series.name))}. Nothing changes there.`,
    skipped.length > 0 && `Not tables, so left out: ${formatNames(skipped)}.`,
    ...notes,
  ]
    .filter(Boolean)
    .join('\n');
