import { upperFirst } from 'es-toolkit';
import {
  isNewerInBackup,
  type Difference,
  type Preference,
} from '../../records/differences';
import {
  monthOfRecord,
  titleOfRecord,
  wordRecord,
} from '../../series/recordWording';
import type { ChipProps } from '../Chip/Chip';

const CHIPS = {
  added: { label: 'Added', accent: 'green' },
  changes: { label: 'Changes', accent: 'amber' },
  stays: { label: 'Stays' },
} satisfies Record<string, ChipProps>;

/** A row: the record as it would be after restoring, over its other copy. */
export const describeDifference = (
  difference: Difference,
  prefer: Preference,
) => {
  const { kind, here, saved } = difference;
  const month = monthOfRecord(saved);
  const title = titleOfRecord(kind, saved);
  const backups = wordRecord(saved, here, month);
  const ours = here ? wordRecord(here, saved, month) : 'nothing';
  if (prefer === 'backup' || isNewerInBackup(difference)) {
    const chip = here ? CHIPS.changes : CHIPS.added;
    return { title, chip, value: upperFirst(backups), caption: `Now: ${ours}` };
  }
  return {
    title,
    chip: CHIPS.stays,
    value: upperFirst(ours),
    caption: `Backup: ${backups}`,
  };
};
