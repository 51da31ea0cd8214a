import { DEFAULT_SETTINGS } from '@monthcast/domain';
import React from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { Select } from '../../components/Select';
import { SeriesHeader } from '../../components/SeriesHeader';
import { TECHNIQUE_HINTS, TECHNIQUE_OPTIONS } from '../../config/labels';
import { statisticsOf } from '../../forecast';
import { useEdit } from '../../hooks/useEdit';
import { useRights } from '../../hooks/useRights';
import { changeSeries } from '../../series/edits';
import { settingsOf } from '../../series/forecastInput';
import type { SeriesProps } from '../../types/navigation';
import { changedFields } from '../../utils/changedFields';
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
  const { actualCount } = statisticsOf(doc.observations.values);

  const reset = () =>
    edit(changeSeries(DEFAULT_SETTINGS), {
      message: 'Settings reset to Auto',
      undo: ({ series }) =>
        changeSeries(changedFields(DEFAULT_SETTINGS, settingsOf(series))),
    });

  return (
    <Screen>
      <SeriesHeader doc={doc} title="Tuning" />
      <Preview
        doc={doc}
        forecast={tuning.forecast}
        horizon={tuning.horizon}
        tooFewMonths={tuning.tooFewMonths}
      />
      <ScrollArea>
        <Notice
          message={locked ? 'Only the owner can change these settings.' : null}
        />
        <Card>
          <Field label="Technique" hint={TECHNIQUE_HINTS[settings.technique]}>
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
        <Switches doc={doc} actualCount={actualCount} />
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
