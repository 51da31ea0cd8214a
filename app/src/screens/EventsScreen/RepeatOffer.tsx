import { uniqBy } from 'es-toolkit';
import React from 'react';
import { Notice } from '../../components/Notice/Notice';
import { Pill } from '../../components/Pill/Pill';
import type { ReadyForecast } from '../../forecast/types';
import { useEdit } from '../../hooks/useEdit';
import { useOffer } from '../../hooks/useOffer';
import { repeatCandidatesOf, setYearly } from '../../series/review/repeats';
import type { SeriesProps } from '../../types/navigation';
import { formatMonthName } from '../../utils/formatDate';
import { countOf } from '../../utils/formatNumber';

interface RepeatOfferProps extends SeriesProps {
  forecast: ReadyForecast;
}

/** For a calendar month that is tagged in several years, and so has left the season. */
export const RepeatOffer: React.FC<RepeatOfferProps> = ({ doc, forecast }) => {
  const edit = useEdit(doc.series.id);
  const { declined, hide } = useOffer('repeat', doc);
  const events = repeatCandidatesOf(doc, forecast);
  if (declined || events.length === 0) {
    return null;
  }
  const name = formatMonthName(events[0].month);
  const years = uniqBy(events, ({ month }) => month).length;

  return (
    <Notice
      message={`${name} is tagged in ${countOf(years, 'year')}, and tagged months are left out of the forecast. Does it happen every year?`}
      onDismiss={hide}>
      <Pill
        label="Repeat every year"
        onPress={() =>
          edit(
            setYearly(
              events.map(({ id }) => id),
              true,
            ),
            { message: `${name} will repeat every year` },
          )
        }
      />
    </Notice>
  );
};
