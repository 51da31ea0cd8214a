import { addMonths, type Month } from '@monthcast/domain';
import React, { useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { AmountCellHandle } from '../../components/AmountCell';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { OpenMonthNote } from '../../components/OpenMonthNote';
import { Pill } from '../../components/Pill';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { Section } from '../../components/Section';
import { SeriesHeader } from '../../components/SeriesHeader';
import { useCalendar } from '../../hooks/useCalendar';
import { useEntry } from '../../hooks/useEntry';
import { useOverlay } from '../../hooks/useOverlay';
import { useRights } from '../../hooks/useRights';
import { valueAt } from '../../records/column';
import { liveEventsOf } from '../../series/edits';
import { makeWhole, soFarOf, wordSoFar } from '../../series/soFar';
import type { SeriesProps } from '../../types/navigation';
import { CurrentMonth } from './CurrentMonth';
import { MonthRow } from './MonthRow';
import { MoveOffer } from './MoveOffer';
import { OtherMonthSheet } from './OtherMonthSheet';
import { useStyles } from './styles';
import { useMonthGrid } from './useMonthGrid';
import { usePaste } from './usePaste';

export const MonthGrid: React.FC<SeriesProps> = ({ doc }) => {
  const styles = useStyles();
  const { canEdit: editable } = useRights(doc);
  const open = useOverlay();
  const scrollRef = useRef<ScrollView>(null);
  const opened = useRef(false);
  const activeCell = useRef<AmountCellHandle>(null);
  const grid = useMonthGrid(doc);
  const { today, thisMonth } = useCalendar();
  const { edit, enter, save } = useEntry(doc.series.id);
  const paste = usePaste(doc.series.id, enter);
  const events = useMemo(
    () => new Map(liveEventsOf(doc).map(event => [event.month, event])),
    [doc],
  );

  const valueOf = (month: Month) =>
    (month === thisMonth ? soFarOf(doc, month)?.value : undefined) ??
    valueAt(doc.observations, month);

  const noteOf = (month: Month) => {
    if (month === thisMonth) {
      return (
        valueOf(month) !== null && (
          <CurrentMonth
            doc={doc}
            today={today}
            activeCell={activeCell}
            onEdit={edit}
          />
        )
      );
    }
    const soFar = soFarOf(doc, month);
    return (
      soFar && (
        <OpenMonthNote
          text={wordSoFar(soFar)}
          onAccept={editable ? () => edit(makeWhole(month)) : undefined}
        />
      )
    );
  };

  const startAtNewestMonth = () => {
    if (!opened.current) {
      opened.current = true;
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  };
  const pickMonth = () =>
    open(
      <OtherMonthSheet
        initial={addMonths(grid.first, -1)}
        onPick={grid.goTo}
      />,
    );

  return (
    <Screen
      footer={
        editable && (
          <Button
            label="Add next month"
            icon="plus"
            onPress={() => grid.goAfter(grid.last)}
          />
        )
      }>
      <SeriesHeader
        doc={doc}
        title="Data Entry"
        aside={
          editable && (
            <Pill
              label="Other month"
              icon="calendar-plus"
              onPress={pickMonth}
            />
          )
        }
      />
      <ScrollArea
        scrollRef={scrollRef}
        style={styles.grid}
        onContentSizeChange={startAtNewestMonth}>
        {grid.showEarlier ? (
          <Button
            variant="quiet"
            icon="chevron-up"
            label="Show earlier years"
            onPress={grid.showEarlier}
          />
        ) : (
          editable && (
            <Button
              variant="quiet"
              icon="plus"
              label="Add earlier month"
              onPress={() => grid.goTo(addMonths(grid.first, -1))}
            />
          )
        )}
        {grid.years.map(({ year, months }) => (
          <Section
            key={year}
            title={String(year)}
            aside={
              <AppText variant="caption" tone="muted">
                {doc.series.unit}
              </AppText>
            }>
            <ListCard>
              {months.map(month => (
                <MonthRow
                  key={month}
                  seriesId={doc.series.id}
                  month={month}
                  value={valueOf(month)}
                  note={noteOf(month)}
                  event={events.get(month)}
                  editable={editable}
                  focusRequest={
                    grid.focusRequest?.month === month
                      ? grid.focusRequest
                      : null
                  }
                  activeCell={activeCell}
                  onSave={save}
                  onPaste={paste}
                  onNext={grid.goAfter}
                />
              ))}
            </ListCard>
          </Section>
        ))}
        {grid.showLater && (
          <Button
            variant="quiet"
            icon="chevron-down"
            label="Show later years"
            onPress={grid.showLater}
          />
        )}
        <AppText variant="caption" tone="muted" align="center">
          Enter 0 for a month with no activity. An empty month counts as
          missing.
        </AppText>
        <ReadOnlyNotice doc={doc} />
      </ScrollArea>
      <MoveOffer doc={doc} activeCell={activeCell} />
    </Screen>
  );
};
