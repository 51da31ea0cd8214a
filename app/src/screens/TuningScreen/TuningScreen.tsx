import React from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { PatternRow } from '../../components/PatternRow';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { Select } from '../../components/Select';
import { SeriesHeader } from '../../components/SeriesHeader';
import { TECHNIQUE_HINTS, TECHNIQUE_OPTIONS } from '../../config/labels';
import { useEdit } from '../../hooks/useEdit';
import { useRights } from '../../hooks/useRights';
import { hasPattern } from '../../series/pattern';
import { resetTuning, undoReset } from '../../series/reset';
import type { SeriesProps } from '../../types/navigation';
import { Preview } from './Preview';
import { Sliders } from './Sliders';
import { Switches } from './Switches';
import { useTuning } from './useTuning';

export const TuningScreen: React.FC<SeriesProps> = ({ doc }) => {
  const { isOwner } = useRights(doc);
  const edit = useEdit(doc.series.id);
  const tuning = useTuning(doc);
  const { settings, change } = tuning;
  const locked = !isOwner;

  const reset = () =>
    edit(resetTuning, {
      message: hasPattern(doc)
        ? 'Settings reset to Auto, with no yearly pattern'
        : 'Settings reset to Auto',
      undo: undoReset,
    });
  const hint =
    TECHNIQUE_HINTS[settings.technique] +
    (hasPattern(doc) ? ' Here the yearly pattern sets the season.' : '');

  return (
    <Screen>
      <SeriesHeader doc={doc} title="Tuning" />
      <Preview doc={doc} ref={tuning.preview} />
      <ScrollArea>
        <Notice
          message={locked ? 'Only the owner can change these settings.' : null}
        />
        <Card>
          <Field label="Technique" hint={hint}>
            <Select
              label="Technique"
              options={TECHNIQUE_OPTIONS}
              value={settings.technique}
              disabled={locked}
              onChange={technique => change({ technique })}
            />
          </Field>
        </Card>
        <Sliders tuning={tuning} locked={locked} />
        <Switches doc={doc} />
        <PatternRow doc={doc} />
        {!locked && (
          <Button
            variant="secondary"
            icon="rotate-left"
            label="Reset"
            onPress={reset}
          />
        )}
      </ScrollArea>
    </Screen>
  );
};
