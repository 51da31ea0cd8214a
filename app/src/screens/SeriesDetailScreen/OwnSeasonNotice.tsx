import React from 'react';
import { Notice } from '../../components/Notice';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { selectFreshForecast } from '../../store/selectors/forecasts';
import type { SeriesProps } from '../../types/navigation';
import { wordSeasonNews } from './offerWording';

interface OwnSeasonNoticeProps extends SeriesProps {
  onDismiss: () => void;
}

export const OwnSeasonNotice: React.FC<OwnSeasonNoticeProps> = ({
  doc,
  onDismiss,
}) => {
  const forecast = useScreenSelector(
    state => selectFreshForecast(state, doc)?.forecast,
  );
  return forecast?.status === 'ready' ? (
    <Notice message={wordSeasonNews(doc, forecast.fit)} onDismiss={onDismiss} />
  ) : null;
};
