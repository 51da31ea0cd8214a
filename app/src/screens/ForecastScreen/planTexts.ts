import type { PlanRow } from '../../forecast';
import type { EventFields } from '../../series/edits';
import { formatMonth } from '../../utils/formatDate';
import {
  formatChange,
  formatEstimate,
  formatRange,
  formatValue,
} from '../../utils/formatNumber';

export type PlanTexts = ReturnType<typeof planTextsOf>;

const eventNote = (
  { month, upliftPct }: PlanRow,
  events: readonly EventFields[],
) => {
  const kinds = events
    .filter(event => event.month === month)
    .map(event => event.kind);
  if (kinds.length === 0) {
    return null;
  }
  const name = kinds.every(kind => kind === 'special') ? 'Event' : 'Promo';
  return upliftPct === null
    ? `${name}, no uplift`
    : `${name} ${formatChange(upliftPct)}`;
};

export const planTextsOf = (row: PlanRow, events: readonly EventFields[]) => ({
  month: formatMonth(row.month),
  generated: formatEstimate(row.generated),
  override: row.override === null ? null : formatValue(row.override),
  final: (row.override === null ? formatEstimate : formatValue)(row.final),
  event: eventNote(row, events),
  range: row.range && `Likely ${formatRange(row.range)}`,
});
