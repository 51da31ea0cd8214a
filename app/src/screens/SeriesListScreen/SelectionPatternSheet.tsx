import React, { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PatternFactors } from '../../components/PatternFactors';
import { PatternOptions } from '../../components/PatternOptions';
import { Sheet } from '../../components/Sheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBulkSave } from '../../hooks/useBulkSave';
import { useSelectorWhile } from '../../hooks/useSelectorWhile';
import { isBorrowed } from '../../series/pattern';
import {
  planPatternChange,
  type PatternChoice,
} from '../../series/patternChange';
import { selectActingId } from '../../store/selectors/ownership';
import { selectDocsOf } from '../../store/selectors/series';
import { setPatterns } from '../../store/thunks/patterns';
import { wordPatternChange, wordSelectionChanged } from './patternWording';

interface SelectionPatternSheetProps {
  ids: ReadonlySet<string>;
  onSaved: () => void;
}

export const SelectionPatternSheet: React.FC<SelectionPatternSheetProps> = ({
  ids,
  onSaved,
}) => {
  const { save, busy, error } = useBulkSave(onSaved);
  const docs = useSelectorWhile(
    !busy,
    state => selectDocsOf(state, ids),
    shallowEqual,
  );
  const accountId = useAppSelector(selectActingId);
  const [choice, setChoice] = useState<PatternChoice | null>(null);
  const { pattern = 'none', lenderId } = choice ?? {};
  const change = useMemo(
    () => planPatternChange(docs, { pattern, lenderId }, accountId),
    [accountId, docs, lenderId, pattern],
  );

  const submit = () =>
    save(
      options =>
        setPatterns(
          change.changed.map(doc => ({ seriesId: doc.series.id, pattern })),
          options,
        ),
      count => wordSelectionChanged(pattern, count, docs.length - count),
    );

  return (
    <Sheet
      title="Yearly pattern"
      footer={
        <>
          <Notice kind="error" message={error} />
          <Button
            label="Save"
            busy={busy}
            disabled={!choice || change.changed.length === 0}
            onPress={submit}
          />
        </>
      }>
      <PatternOptions
        value={choice}
        borrowerIds={[...ids]}
        onChange={setChoice}
      />
      {choice && <Notice message={wordPatternChange(change, pattern)} />}
      {isBorrowed(pattern) && <PatternFactors factors={pattern.factors} />}
    </Sheet>
  );
};
