import { useCallback } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSteps } from '../../hooks/useSteps';
import type { Batch, BatchPart } from '../../series/many/batch';
import { batchPartsSteps } from '../../store/thunks/many';

/** A batch's series with their forecasts, kept up with the store. Undefined at first. */
export const useBatchParts = (batch: Batch): BatchPart[] | undefined => {
  const dispatch = useAppDispatch();
  const series = useAppSelector(state => state.series);
  const stepsFor = useCallback(
    (input: Batch) => dispatch(batchPartsSteps(input)),
    [dispatch],
  );
  return useSteps(stepsFor, batch, series);
};
