import { partition } from 'es-toolkit';
import React, { useState } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Wrap } from '../../components/Wrap';
import { useBulkSave } from '../../hooks/useBulkSave';
import { useSelectorWhile } from '../../hooks/useSelectorWhile';
import type { PatternTrial } from '../../series/patternEffect';
import { wordExposure } from '../../series/patternWording';
import { selectImportOffers } from '../../store/selectors/offers';
import { answerImportOffer } from '../../store/thunks/importOffer';
import { formatCount } from '../../utils/formatNumber';
import { toggled } from '../../utils/toggled';
import { ImportOfferRow } from './ImportOfferRow';
import { wordPatternsSet } from './patternWording';
import { useStyles } from './styles';

const idOf = ({ doc }: PatternTrial): string => doc.series.id;

export const ImportOfferSheet: React.FC = () => {
  const styles = useStyles();
  const { save, busy, error } = useBulkSave();
  const offers = useSelectorWhile(!busy, selectImportOffers);
  const [untickedIds, setUntickedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const [unticked, ticked] = partition(offers, offer =>
    untickedIds.has(idOf(offer)),
  );

  const submit = () =>
    save(
      options =>
        answerImportOffer(
          ticked.map(offer => ({
            seriesId: idOf(offer),
            pattern: offer.pattern,
          })),
          unticked.map(idOf),
          options,
        ),
      wordPatternsSet,
    );

  const header = (
    <View style={styles.aboveOffers}>
      <AppText tone="muted">
        Each forecast will rise and fall with its pattern. Those that you untick
        are not offered again on this device.
      </AppText>
      <Notice message={wordExposure(ticked)} />
      {offers.length > 1 && (
        <Wrap spread>
          <AppText variant="emphasis">
            {formatCount(ticked.length)} of {formatCount(offers.length)} ticked
          </AppText>
          <Button
            variant="quiet"
            label={ticked.length > 0 ? 'Untick all' : 'Tick all'}
            onPress={() =>
              setUntickedIds(new Set(ticked.length > 0 ? offers.map(idOf) : []))
            }
          />
        </Wrap>
      )}
    </View>
  );

  return (
    <Sheet
      title="Yearly patterns"
      scrolls={false}
      footer={
        <>
          <Notice kind="error" message={error} />
          <Button
            label={`Use for ${formatCount(ticked.length)} series`}
            busy={busy}
            disabled={ticked.length === 0}
            onPress={submit}
          />
        </>
      }>
      <FlatList
        data={offers}
        extraData={untickedIds}
        keyExtractor={idOf}
        initialNumToRender={10}
        maxToRenderPerBatch={4}
        windowSize={5}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ImportOfferRow
            {...item}
            ticked={!untickedIds.has(idOf(item))}
            onToggle={() => setUntickedIds(ids => toggled(ids, idOf(item)))}
          />
        )}
      />
    </Sheet>
  );
};
