import type { ChipProps } from '../../components/Chip';
import type { Reason } from '../../series/attention';
import type { Badges } from '../../store/selectors/sync';
import { formatShortMonthName } from '../../utils/formatDate';

const BADGE_CHIPS: [keyof Badges, ChipProps][] = [
  ['shared', { label: 'Shared', accent: 'violet', icon: 'user-group' }],
  ['syncPending', { label: 'Sync pending', accent: 'amber', icon: 'clock' }],
  [
    'notSynced',
    { label: 'Not synced', accent: 'red', icon: 'circle-exclamation' },
  ],
  ['otherAccount', { label: 'Other account', icon: 'user' }],
  ['readOnly', { label: 'Read-only', icon: 'lock' }],
  ['unclaimed', { label: 'This device only', icon: 'mobile-screen' }],
];

export const badgeChipsOf = (badges: Badges): ChipProps[] =>
  BADGE_CHIPS.filter(([badge]) => badges[badge]).map(([, chip]) => chip);

export const reasonChipOf = (reason: Reason): ChipProps => {
  switch (reason.kind) {
    case 'missing':
      return {
        label: `${formatShortMonthName(reason.month)} missing`,
        accent: 'cyan',
      };
    case 'outlier':
      return {
        label: `${formatShortMonthName(reason.month)} is an outlier`,
        accent: 'red',
      };
    case 'outsideRange':
      return {
        label: reason.side === 'above' ? 'Above its range' : 'Below its range',
        accent: 'amber',
      };
    case 'missRun':
      return {
        label: `${reason.months} months ${reason.side} forecast`,
        accent: 'violet',
      };
  }
};
