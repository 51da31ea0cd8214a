import React, { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSnackbar } from '../../hooks/useSnackbar';
import { changeSeries, inTurn, type SeriesChanges } from '../../series/edits';
import { firstMonthOf, startHistoryAt } from '../../series/history';
import { selectDoc } from '../../store/selectors/series';
import { editSeries, editWithUndo } from '../../store/thunks/series';
import type { SeriesProps } from '../../types/navigation';
import { SeriesSheet } from '../SeriesSheet';
import { MoveChoice } from './MoveChoice';

export const EditSeriesSheet: React.FC<SeriesProps> = ({ doc: opened }) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { id, name, unit } = opened.series;
  const doc = useAppSelector(state => selectDoc(state, id)) ?? opened;
  const [moving, setMoving] = useState(false);

  const save = (changes: SeriesChanges) => {
    if (moving && changes.startMonth) {
      const edits = [startHistoryAt(changes.startMonth), changeSeries(changes)];
      const undo = dispatch(editWithUndo(id, inTurn(edits)));
      showSnackbar('Values moved', () => dispatch(undo));
    } else {
      dispatch(editSeries(id, changeSeries(changes)));
    }
  };

  return (
    <SeriesSheet
      mode="edit"
      seriesId={id}
      initial={{ name, unit, startMonth: firstMonthOf(opened) }}
      onSave={(_, changes) => save(changes)}
      renderStartChoice={startMonth => (
        <MoveChoice
          doc={doc}
          startMonth={startMonth}
          moving={moving}
          onChange={setMoving}
        />
      )}
    />
  );
};
