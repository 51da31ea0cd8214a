import React from 'react';
import { View } from 'react-native';
import type { Factors } from '../../forecast';
import {
  CALENDAR,
  formatMonthName,
  formatShortMonthName,
} from '../../utils/formatDate';
import { formatHundredths } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { Field } from '../Field';
import { MonthBars } from '../MonthBars';
import { useStyles } from './styles';

interface PatternFactorsProps {
  factors: Factors;
}

export const PatternFactors: React.FC<PatternFactorsProps> = ({ factors }) => {
  const styles = useStyles();
  return (
    <Field
      label="The twelve factors"
      hint="An average month is 1, and one with twice as much is 2.">
      <MonthBars
        effects={factors.map(factor => factor - 1)}
        label="Bars of the twelve factors"
      />
      <View style={styles.grid}>
        {CALENDAR.map((month, at) => (
          <View
            key={month}
            accessible
            role="group"
            aria-label={`${formatMonthName(month)}: ${formatHundredths(factors[at])}`}
            style={styles.cell}>
            <AppText variant="caption" tone="muted">
              {formatShortMonthName(month)}
            </AppText>
            <AppText variant="strong">{formatHundredths(factors[at])}</AppText>
          </View>
        ))}
      </View>
    </Field>
  );
};
