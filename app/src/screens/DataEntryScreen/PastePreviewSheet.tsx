import type { Month } from '@monthcast/domain';
import React, { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { FactRow } from '../../components/FactRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLayer } from '../../hooks/useLayer';
import { selectDoc } from '../../store/selectors/series';
import { readPastedValues, type Corrections, type Paste } from '../../tables';
import type { MonthValue } from '../../types/records';
import { formatMonth } from '../../utils/formatDate';
import {
  isChange,
  isReplacement,
  pastedMonthsOf,
  type PastedMonth,
} from './pastedMonths';
import { wordApplying, wordGuess, wordMonth } from './pasteWording';
import { useStyles } from './styles';

interface PastePreviewSheetProps {
  seriesId: string;
  start: Month;
  paste: Paste;
  onApply: (changes: readonly MonthValue[]) => void;
}

const CHANGES_CHIP = { label: 'Changes', accent: 'amber' } as const;

/** A paste as month against value, under a switch for each guess. */
export const PastePreviewSheet: React.FC<PastePreviewSheetProps> = ({
  seriesId,
  start,
  paste,
  onApply,
}) => {
  const styles = useStyles();
  const { close } = useLayer();
  const doc = useAppSelector(state => selectDoc(state, seriesId));
  // These stay on show while the sheet slides away.
  const [applied, setApplied] = useState<PastedMonth[] | null>(null);
  const [corrections, setCorrections] = useState<Corrections>({});
  const reading = useMemo(
    () => readPastedValues(paste, corrections),
    [corrections, paste],
  );
  const months = applied ?? pastedMonthsOf(reading, start, doc);
  const changes = months.filter(isChange);

  const apply = () => {
    setApplied(months);
    close();
    onApply(changes);
  };

  const guesses = (
    <View style={styles.guesses}>
      {paste.flattened && (
        <AppText tone="muted">
          The paste’s line breaks may be lost, so check the months.
        </AppText>
      )}
      {reading.guesses.map(guess => (
        <SwitchRow
          key={guess.id}
          {...wordGuess(guess)}
          value={guess.taken}
          onChange={taken =>
            setCorrections({ ...corrections, [guess.id]: taken })
          }
        />
      ))}
      {reading.status === 'refused' && (
        <Notice kind="error" message={reading.message} />
      )}
    </View>
  );

  return (
    <Sheet
      title="Check the paste"
      scrolls={false}
      footer={
        <Button
          label={wordApplying(months)}
          busy={applied !== null}
          disabled={changes.length === 0}
          onPress={apply}
        />
      }>
      <FlatList
        data={months}
        keyExtractor={({ month }) => month}
        initialNumToRender={14}
        tabIndex={0}
        contentContainerStyle={styles.pastedMonths}
        ListHeaderComponent={guesses}
        renderItem={({ item }) => (
          <>
            <Divider inset />
            <FactRow
              title={formatMonth(item.month)}
              chip={isReplacement(item) ? CHANGES_CHIP : null}
              {...wordMonth(item)}
            />
          </>
        )}
      />
    </Sheet>
  );
};
