import React from 'react';
import { chartMonthsOf, YEARS_CHARTED } from '../../charts/chartMonths';
import { useSendItems } from '../../components/ChartImageSheet';
import { IconDisc } from '../../components/IconDisc';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { useForecast } from '../../hooks/useForecast';
import type { SeriesProps } from '../../types/navigation';

export const SendCard: React.FC<SeriesProps> = ({ doc }) => {
  const { ready, plan } = useForecast(doc);
  const items = useSendItems(
    doc,
    chartMonthsOf(doc, ready, plan, YEARS_CHARTED * 12),
  );
  return (
    <ListCard>
      {items.map(({ icon, ...item }) => (
        <Row
          key={item.title}
          leading={<IconDisc icon={icon} accent="violet" />}
          {...item}
        />
      ))}
    </ListCard>
  );
};
