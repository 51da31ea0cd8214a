import React from 'react';
import { IconDisc } from '../../components/IconDisc/IconDisc';
import { ListCard } from '../../components/ListCard/ListCard';
import { Pill } from '../../components/Pill/Pill';
import { Row } from '../../components/Row/Row';
import { Section } from '../../components/Section';
import type { ReadyForecast } from '../../forecast/types';
import { useEdit } from '../../hooks/useEdit';
import { useRights } from '../../hooks/useRights';
import { inTurn, liveEventsOf } from '../../series/edits';
import { planningOf } from '../../series/planning';
import { removeNewNormals } from '../../series/review/answers';
import { reviewsOf, unmarkReviewed } from '../../series/review/marks';
import type { SeriesProps } from '../../types/navigation';
import { formatMonth } from '../../utils/formatDate';
import { formatChange } from '../../utils/formatNumber';
import { sortedBy } from '../../utils/sortedBy';

interface AnswersProps extends SeriesProps {
  forecast: ReadyForecast | null;
}

/** The answers to "What happened?" that are not events, each of which can be taken back. */
export const Answers: React.FC<AnswersProps> = ({ doc, forecast }) => {
  const { canEdit, isOwner } = useRights(doc);
  const edit = useEdit(doc.series.id);
  const { newNormals } = planningOf(doc);
  const otherwiseShown = [
    ...newNormals,
    ...liveEventsOf(doc).map(({ month }) => month),
  ];

  const levels = newNormals.map(month => {
    const change = forecast?.levelChanges.find(one => one.month === month);
    return {
      month,
      icon: 'stairs' as const,
      title: `New normal from ${formatMonth(month)}`,
      caption: change
        ? `${formatChange(100 * (change.factor - 1))} on the level before`
        : 'It has no level to be compared with, so it changes nothing',
      takeBack:
        isOwner && inTurn([removeNewNormals([month]), unmarkReviewed(month)]),
    };
  });
  const marks = reviewsOf(doc)
    .filter(
      ({ month, asEntered }) => asEntered || !otherwiseShown.includes(month),
    )
    .map(({ month, asEntered }) => ({
      month,
      icon: asEntered ? ('lock' as const) : ('check' as const),
      title: `${formatMonth(month)} ${asEntered ? 'used as entered' : 'reviewed'}`,
      caption: asEntered ? 'It is not corrected as an outlier' : undefined,
      takeBack: canEdit && unmarkReviewed(month),
    }));
  const answers = sortedBy(
    [...levels, ...marks],
    ({ month }) => month,
  ).reverse();

  return (
    answers.length > 0 && (
      <Section title="Other answers">
        <ListCard>
          {answers.map(({ icon, title, caption, takeBack }) => (
            <Row
              key={title}
              leading={<IconDisc icon={icon} accent="cyan" />}
              title={title}
              caption={caption}
              trailing={
                takeBack && (
                  <Pill
                    label="Take back"
                    on="card"
                    onPress={() =>
                      edit(takeBack, { message: 'Answer taken back' })
                    }
                  />
                )
              }
            />
          ))}
        </ListCard>
      </Section>
    )
  );
};
