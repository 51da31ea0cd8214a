import React, { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useJob } from '../../hooks/useJob';
import { useLayer } from '../../hooks/useLayer';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { RestoreChoices } from '../../series/restore';
import type { RestorePlan } from '../../series/restorePlan';
import { summarizeRestore } from '../../series/restoreSummary';
import type { PickedFile } from '../../services/types';
import { previewRestore, restoreBackup } from '../../store/thunks/backup';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Progress } from '../Progress';
import { Sheet } from '../Sheet';
import { RestorePreview } from './RestorePreview';
import { wordRestored } from './wording';

interface RestoreSheetProps {
  file: PickedFile;
}

/** Shows how a backup differs from the device, and restores it when asked. */
export const RestoreSheet: React.FC<RestoreSheetProps> = ({ file }) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { close } = useLayer();
  const { start, busy, fraction, error } = useJob();
  const [plan, setPlan] = useState<RestorePlan>();
  const [choices, setChoices] = useState<RestoreChoices>({
    prefer: 'newer',
    mergeNamesakes: true,
  });
  const summary = plan && summarizeRestore(plan, choices);

  const read = useEffectEvent(() =>
    start(options => dispatch(previewRestore(file, options)).then(setPlan)),
  );
  useEffect(() => {
    read();
  }, []);

  const restore = (chosen: RestorePlan) =>
    start(async options => {
      const restored = await dispatch(restoreBackup(chosen, choices, options));
      close();
      showSnackbar(wordRestored(restored), () => dispatch(restored.undo));
    });

  return (
    <Sheet
      title="Restore"
      footer={
        busy ? (
          <Progress
            label={plan ? 'Restoring…' : 'Reading the backup…'}
            fraction={fraction}
          />
        ) : (
          <>
            <Notice kind="error" message={error} />
            {plan && summary?.differs ? (
              <Button
                label="Restore"
                disabled={!summary.changesSomething}
                onPress={() => restore(plan)}
              />
            ) : (
              <Button variant="secondary" label="Done" onPress={close} />
            )}
          </>
        )
      }>
      {summary && (
        <RestorePreview
          summary={summary}
          choices={choices}
          onChoose={changes => setChoices({ ...choices, ...changes })}
        />
      )}
    </Sheet>
  );
};
