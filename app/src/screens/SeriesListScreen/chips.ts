import type { ChipProps } from '../../components/Chip';
import type { Badges } from '../../store/selectors/sync';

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
