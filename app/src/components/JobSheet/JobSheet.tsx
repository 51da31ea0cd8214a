import React, { useEffect, useEffectEvent } from 'react';
import { useDelayPassed } from '../../hooks/useDelayPassed';
import { useJob } from '../../hooks/useJob';
import { useLayer } from '../../hooks/useLayer';
import type { SliceOptions } from '../../utils/runInSlices';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Progress } from '../Progress';
import { Sheet } from '../Sheet';

interface JobSheetProps {
  title: string;
  /** What is being done. */
  label: string;
  job: (options: SliceOptions) => Promise<unknown>;
}

/** A quicker job shows no sheet, which would only flash by. */
const QUICK_MS = 250;

/** Runs a long job with its progress in view. Closing the sheet cancels it. */
export const JobSheet: React.FC<JobSheetProps> = ({ title, label, job }) => {
  const { close } = useLayer();
  const { start, fraction, error } = useJob();
  const isSlow = useDelayPassed(QUICK_MS);
  const attempt = () => start(options => job(options).then(close));
  const startOnOpen = useEffectEvent(attempt);
  useEffect(() => {
    startOnOpen();
  }, []);

  return !isSlow && !error ? null : (
    <Sheet
      title={title}
      footer={error && <Button label="Try again" onPress={attempt} />}>
      {error ? (
        <Notice kind="error" message={error} />
      ) : (
        <Progress label={label} fraction={fraction} />
      )}
    </Sheet>
  );
};
