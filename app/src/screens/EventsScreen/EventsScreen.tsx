import { compact } from 'es-toolkit';
import React, { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DiscontinuedNotice } from '../../components/DiscontinuedNotice';
import { EventSheet, type EventChanges } from '../../components/EventSheet';
import { Fab } from '../../components/Fab';
import { Figure } from '../../components/Figure';
import { FigureScroll } from '../../components/FigureScroll';
import { Pill } from '../../components/Pill/Pill';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { SeriesHeader } from '../../components/SeriesHeader';
import { TextTabs } from '../../components/TextTabs';
import { useWhatHappened } from '../../components/WhatHappenedSheet';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useEdit } from '../../hooks/useEdit';
import { useForecast } from '../../hooks/useForecast';
import { useOverlay } from '../../hooks/useOverlay';
import { useRights } from '../../hooks/useRights';
import { inTurn, liveEventsOf, type EventFields } from '../../series/edits';
import {
  firstFutureMonthOf,
  kindToday,
  newestMonthOf,
} from '../../series/eventTiming';
import { actualCountOf } from '../../series/forecastInput';
import { isYearly, setYearly } from '../../series/review/repeats';
import { editSeries } from '../../store/thunks/series';
import { accentOfSeries } from '../../styles/theme';
import type { SeriesProps } from '../../types/navigation';
import { formatChange } from '../../utils/formatNumber';
import { Answers } from './Answers';
import { effectOf } from './effect';
import { deleteEvent, restoreEvent, saveEvent } from './eventEdits';
import { EventRow } from './EventRow';
import { RepeatOffer } from './RepeatOffer';
import { useStyles } from './styles';

type Time = 'past' | 'future';

const HINTS: Record<Time, string> = {
  past: 'Tag a promotion or a special event, and its month won’t bend the forecast.',
  future:
    'Enter a planned promotion, and its uplift is added to that month’s forecast.',
};

export const EventsScreen: React.FC<SeriesProps> = ({ doc }) => {
  const { canEdit } = useRights(doc);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const open = useOverlay();
  const edit = useEdit(doc.series.id);
  const ask = useWhatHappened(doc.series.id);
  const forecast = useForecast(doc);
  const { ready } = forecast;
  const firstFutureMonth = firstFutureMonthOf(doc);
  const timeOf = ({ month }: EventFields): Time =>
    month < firstFutureMonth ? 'past' : 'future';

  const byMonth = liveEventsOf(doc)
    .map(event => ({ ...event, kind: kindToday(event, firstFutureMonth) }))
    .sort((one, other) => one.month.localeCompare(other.month));
  const events = {
    past: byMonth.filter(event => timeOf(event) === 'past').reverse(),
    future: byMonth.filter(event => timeOf(event) === 'future'),
  };
  const [time, setTime] = useState<Time>(
    events.past.length === 0 && events.future.length > 0 ? 'future' : 'past',
  );

  const save = (
    event: EventFields,
    changes: EventChanges,
    yearly?: boolean,
  ) => {
    const edits = compact([
      saveEvent(event, changes),
      yearly !== undefined && setYearly([event.id], yearly),
    ]);
    dispatch(editSeries(doc.series.id, inTurn(edits)));
    setTime(timeOf(event));
  };
  const remove = (id: string) =>
    edit(deleteEvent(id), {
      message: 'Event deleted',
      undo: before => restoreEvent(id, before),
    });
  const openSheet = (event?: EventFields) =>
    open(
      <EventSheet
        event={event}
        newKind={time === 'past' ? 'pastPromo' : 'futurePromo'}
        firstFutureMonth={firstFutureMonth}
        liftPct={ready?.liftPct ?? null}
        yearly={event ? isYearly(doc, event.id) : false}
        onSave={save}
        onDelete={remove}
      />,
    );

  return (
    <Screen>
      <SeriesHeader
        doc={doc}
        title="Events"
        aside={
          canEdit &&
          actualCountOf(doc) > 0 && (
            <Pill
              label="What happened?"
              onPress={() => ask(newestMonthOf(doc))}
            />
          )
        }
      />
      <FigureScroll
        accent={accentOfSeries(doc.series.id)}
        figure={
          typeof ready?.liftPct === 'number' && (
            <Figure
              label="Average lift of past promotions"
              figure={formatChange(ready.liftPct)}
            />
          )
        }
        contentContainerStyle={styles.content}>
        <ReadOnlyNotice doc={doc} />
        <DiscontinuedNotice doc={doc} />
        {canEdit && ready && <RepeatOffer doc={doc} forecast={ready} />}
        <Card style={styles.card}>
          <View style={styles.tabs}>
            <TextTabs
              label="Events"
              options={[
                { value: 'past', label: `Past · ${events.past.length}` },
                { value: 'future', label: `Future · ${events.future.length}` },
              ]}
              value={time}
              onChange={setTime}
            />
          </View>
          {events[time].map((event, at, { length }) => (
            <EventRow
              key={event.id}
              event={event}
              effect={effectOf(event, doc, forecast)}
              yearly={isYearly(doc, event.id)}
              first={at === 0}
              last={at === length - 1}
              editable={canEdit}
              onEdit={() => openSheet(event)}
              onDelete={() => remove(event.id)}
            />
          ))}
          {events[time].length === 0 && (
            <View style={styles.empty}>
              <AppText variant="label" align="center">
                No {time} events
              </AppText>
              <AppText tone="muted" align="center">
                {HINTS[time]}
              </AppText>
            </View>
          )}
        </Card>
        <Answers doc={doc} forecast={ready} />
      </FigureScroll>
      {canEdit && <Fab label="Add event" onPress={openSheet} />}
    </Screen>
  );
};
