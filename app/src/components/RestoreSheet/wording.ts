import { isSeriesDoc } from '../../records/access';
import type { RestoreChoices } from '../../series/restore';
import type { RestoreSummary } from '../../series/restoreSummary';
import type { Restored } from '../../store/thunks/backup';
import { formatNames } from '../../utils/formatNames';
import { countOf, formatCount } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';

export const wordSummary = (summary: RestoreSummary): string => {
  const { addedNames, differing, sameCount, readOnlyCount, differs } = summary;
  if (!differs && readOnlyCount === 0) {
    return 'This device already has everything in that backup.';
  }
  const differingCount = differing.filter(one => isSeriesDoc(one.ours)).length;
  return joinSentences(
    addedNames.length > 0 && `${formatNames(addedNames)} will be added.`,
    differingCount > 0 &&
      `${countOf(differingCount, 'series differs', 'series differ')} from the backup.`,
    differingCount < differing.length &&
      'Your groups or year settings differ from the backup.',
    sameCount > 0 &&
      `${countOf(sameCount, 'series has', 'series have')} nothing to restore.`,
    readOnlyCount > 0 &&
      `${countOf(readOnlyCount, 'series is', 'series are')} read-only here, and left out.`,
    differs && 'Nothing is stored yet.',
  );
};

export const wordNamesakes = (
  { namesakeNames }: RestoreSummary,
  { mergeNamesakes }: RestoreChoices,
): string =>
  `This device has its own ${formatNames(namesakeNames)}. ${
    mergeNamesakes
      ? 'Turn this off to add the backup’s separately.'
      : 'The backup’s will be added separately.'
  }`;

export const wordPreference = ({ changesSomething }: RestoreSummary): string =>
  changesSomething
    ? 'Anything that only this device has stays as it is.'
    : 'The backup has nothing newer. To undo a mistake, take the backup’s.';

export const wordRestored = ({
  addedCount,
  updatedCount,
}: Restored): string => {
  const counts = [
    addedCount > 0 && `${formatCount(addedCount)} series added`,
    updatedCount > 0 && `${formatCount(updatedCount)} series updated`,
  ].filter(Boolean);
  return counts.length > 0 ? `Restored: ${counts.join(', ')}` : 'Restored';
};
