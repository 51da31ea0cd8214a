import { sortBy, sumBy } from 'es-toolkit';
import React, { useState } from 'react';
import { View } from 'react-native';
import { isSeriesDoc, keyOf } from '../../records/access';
import type { Preference } from '../../records/differences';
import { differencesIn, type Comparison } from '../../series/restorePlan';
import { differenceCountOf } from '../../series/restoreSummary';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FactRow } from '../FactRow';
import { describeDifference } from './describeDifference';
import { useStyles } from './styles';

interface DifferenceListProps {
  comparisons: readonly Comparison[];
  prefer: Preference;
}

const ROWS_AT_A_TIME = 40;

const firstRowsOf = (comparisons: readonly Comparison[], count: number) => {
  let room = count;
  return comparisons.slice(0, count).flatMap(comparison => {
    if (room === 0) {
      return [];
    }
    const { ours } = comparison;
    const rows = sortBy(differencesIn(comparison), [({ here }) => !here]).slice(
      0,
      room,
    );
    room -= rows.length;
    const { id, name } = isSeriesDoc(ours)
      ? ours.series
      : { id: 'account', name: 'Groups and year settings' };
    return { id, name, rows };
  });
};

/** Each record that differs, under its series, as it would be after restoring. */
export const DifferenceList: React.FC<DifferenceListProps> = ({
  comparisons,
  prefer,
}) => {
  const styles = useStyles();
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  const hiddenCount = sumBy(comparisons, differenceCountOf) - shownCount;
  return (
    <>
      {firstRowsOf(comparisons, shownCount).map(({ id, name, rows }) => (
        <View key={id}>
          <AppText role="heading" variant="label">
            {name}
          </AppText>
          <View style={styles.rows}>
            {rows.map(row => (
              <FactRow
                key={row.kind + keyOf(row.saved)}
                {...describeDifference(row, prefer)}
              />
            ))}
          </View>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={`Show more (${formatCount(hiddenCount)} left)`}
          onPress={() => setShownCount(shownCount + ROWS_AT_A_TIME)}
        />
      )}
    </>
  );
};
