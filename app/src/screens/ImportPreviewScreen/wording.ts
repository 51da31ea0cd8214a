import { addMonths } from '@monthcast/domain';
import type { ChipProps } from '../../components/Chip';
import type { PlannedImport } from '../../series/importPlan';
import type { Method, MonthlyValues } from '../../tables';
import { formatMonthSpan } from '../../utils/formatDate';
import { countOf, formatCount } from '../../utils/formatNumber';
import type { PreviewItem } from './usePreview';

export const METHOD_NAMES: Record<Method, string> = {
  asWritten: 'As written',
  sum: 'Sum',
  last: 'Last value',
  average: 'Average',
  timesQuantity: 'Times the quantity',
  positives: 'Positive amounts only',
  negatives: 'Negative amounts, without the minus',
};

export const spanOf = ({ start, values }: MonthlyValues): string =>
  formatMonthSpan(start, addMonths(start, values.length - 1));

export const summaryOf = (plans: readonly PlannedImport[]): string => {
  const added = plans.filter(plan => !plan.target).length;
  const updated = plans.filter(
    plan => plan.target && plan.newCount + plan.changedCount > 0,
  ).length;
  return `${formatCount(added)} new · ${formatCount(updated)} to update · Nothing stored yet`;
};

const effectChipsOf = ({
  target,
  newCount,
  changedCount,
}: PlannedImport): (ChipProps | false)[] =>
  target
    ? [
        newCount > 0 && {
          label: `Adds ${countOf(newCount, 'month')}`,
          accent: 'green',
        },
        changedCount > 0 && {
          label: `Changes ${countOf(changedCount, 'month')}`,
          accent: 'amber',
        },
        newCount + changedCount === 0 && { label: 'Up to date' },
      ]
    : [{ label: `New · ${countOf(newCount, 'month')}`, accent: 'violet' }];

export const chipsOf = ({ found, choice, plan }: PreviewItem): ChipProps[] =>
  [
    found.kind === 'total' && { label: 'Total' },
    found.unit !== '' && { label: found.unit },
    choice.method !== 'asWritten' && { label: METHOD_NAMES[choice.method] },
    ...(plan ? effectChipsOf(plan) : []),
  ].flatMap(chip => chip || []);

export const warningOf = ({ found, plan }: PreviewItem): string | null =>
  plan?.unitsClash
    ? `These figures are in ${found.unit}, but your series of this name is in ${plan.target?.series.unit}. Tick to merge them, or rename yours to keep them apart.`
    : found.reason && `Set aside. ${found.reason.message}`;
