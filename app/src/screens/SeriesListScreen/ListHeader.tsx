import { yearOf, type Month } from '@monthcast/domain';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChangeLine } from '../../components/ChangeLine';
import { Figure } from '../../components/Figure';
import { Pill } from '../../components/Pill';
import { TabHeader } from '../../components/TabHeader';
import { Wrap } from '../../components/Wrap';
import { useForecast } from '../../hooks/useForecast';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { changeOnLastYear } from '../../series/lastYear';
import { selectCurrentDoc } from '../../store/selectors/series';
import type { SeriesProps } from '../../types/navigation';
import {
  formatMonth,
  formatMonthName,
  formatShortMonthName,
} from '../../utils/formatDate';
import { formatRounded } from '../../utils/formatNumber';
import { useStyles } from './styles';

interface NextForecastProps extends SeriesProps {
  thisMonth: Month;
}

const NextForecast: React.FC<NextForecastProps> = ({ doc, thisMonth }) => {
  const { plan, tooFewMonths } = useForecast(doc);
  const { name, unit } = doc.series;
  if (!plan) {
    return tooFewMonths ? null : (
      <Figure label={`${name} · Forecasting`} figure="…" />
    );
  }
  const [{ month, final }] = plan.rows;
  const when =
    yearOf(month) === yearOf(thisMonth)
      ? formatMonthName(month)
      : formatMonth(month);
  return (
    <View>
      <Figure
        label={`${name} · ${when} forecast`}
        figure={formatRounded(final)}
        unit={unit}
      />
      <ChangeLine change={changeOnLastYear(doc, [month], final)} />
    </View>
  );
};

interface ListHeaderProps {
  thisMonth: Month;
  importing: boolean;
  onImport: () => void;
}

/** Shows one series' forecast, since a total across units would mean nothing. */
export const ListHeader: React.FC<ListHeaderProps> = ({
  thisMonth,
  importing,
  onImport,
}) => {
  const styles = useStyles();
  const doc = useScreenSelector(selectCurrentDoc);
  return (
    <TabHeader
      title="Series"
      aside={
        <Wrap spread>
          <Pill
            label="Import"
            icon="file-import"
            disabled={importing}
            onPress={onImport}
          />
          <View accessible style={styles.monthTile}>
            <AppText variant="emphasis" tone="onPlum">
              {formatShortMonthName(thisMonth)}
            </AppText>
            <AppText variant="barTitle" tone="onPlum">
              {yearOf(thisMonth)}
            </AppText>
          </View>
        </Wrap>
      }>
      {doc && <NextForecast doc={doc} thisMonth={thisMonth} />}
    </TabHeader>
  );
};
