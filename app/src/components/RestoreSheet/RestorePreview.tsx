import React from 'react';
import type { RestoreChoices } from '../../series/restore';
import type { RestoreSummary } from '../../series/restoreSummary';
import { AppText } from '../AppText';
import { Field } from '../Field';
import { Segments } from '../Segments';
import { SwitchRow } from '../SwitchRow';
import { DifferenceList } from './DifferenceList';
import { wordNamesakes, wordPreference, wordSummary } from './wording';

interface RestorePreviewProps {
  summary: RestoreSummary;
  choices: RestoreChoices;
  onChoose: (changes: Partial<RestoreChoices>) => void;
}

const PREFERENCES = [
  { value: 'newer', label: 'Keep the newer' },
  { value: 'backup', label: 'Take the backup’s' },
] as const;

const PREFERENCE_LABEL = 'Where they differ';

export const RestorePreview: React.FC<RestorePreviewProps> = ({
  summary,
  choices,
  onChoose,
}) => (
  <>
    <AppText>{wordSummary(summary)}</AppText>
    {summary.namesakeNames.length > 0 && (
      <SwitchRow
        label="Merge series of the same name"
        caption={wordNamesakes(summary, choices)}
        value={choices.mergeNamesakes}
        onChange={mergeNamesakes => onChoose({ mergeNamesakes })}
      />
    )}
    {summary.conflictCount > 0 && (
      <Field label={PREFERENCE_LABEL} hint={wordPreference(summary)}>
        <Segments
          label={PREFERENCE_LABEL}
          options={PREFERENCES}
          value={choices.prefer}
          onChange={prefer => onChoose({ prefer })}
        />
      </Field>
    )}
    <DifferenceList comparisons={summary.differing} prefer={choices.prefer} />
  </>
);
