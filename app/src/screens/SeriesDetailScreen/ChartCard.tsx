import React from 'react';
import { Card } from '../../components/Card';
import { Chart } from '../../components/Chart';
import { TextTabs } from '../../components/TextTabs';
import { useStyles } from './styles';
import type { ChartSpan } from './useChartSpan';

interface ChartCardProps {
  span: ChartSpan;
}

export const ChartCard: React.FC<ChartCardProps> = ({ span }) => {
  const styles = useStyles();
  const hasChoice = span.options.length > 1;
  return (
    <Card style={[styles.chartCard, hasChoice && styles.underTabs]}>
      {hasChoice && (
        <TextTabs
          label="Years shown"
          options={span.options}
          value={span.years}
          onChange={span.setYears}
        />
      )}
      <Chart months={span.months} height={176} />
    </Card>
  );
};
