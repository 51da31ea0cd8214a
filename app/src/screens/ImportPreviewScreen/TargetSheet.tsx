import React, { useMemo } from 'react';
import { Button } from '../../components/Button';
import { SeriesPicker } from '../../components/SeriesPicker';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLayer } from '../../hooks/useLayer';
import { sortedByName } from '../../series/names';
import { selectEditableDocs } from '../../store/selectors/ownership';

interface TargetSheetProps {
  /** Null for a new series. */
  onPick: (seriesId: string | null) => void;
}

export const TargetSheet: React.FC<TargetSheetProps> = ({ onPick }) => {
  const { close } = useLayer();
  const editable = useAppSelector(selectEditableDocs);
  const docs = useMemo(() => sortedByName(editable), [editable]);
  const pick = (seriesId: string | null) => {
    onPick(seriesId);
    close();
  };
  return (
    <SeriesPicker
      title="Send to"
      docs={docs}
      emptyText="You have no series yet."
      onPick={doc => pick(doc.series.id)}>
      <Button
        variant="secondary"
        label="Make a new series"
        onPress={() => pick(null)}
      />
    </SeriesPicker>
  );
};
