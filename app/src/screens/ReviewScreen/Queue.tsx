import { partition } from 'es-toolkit';
import React, { useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { IconDisc } from '../../components/IconDisc/IconDisc';
import { ListCard } from '../../components/ListCard/ListCard';
import { Row } from '../../components/Row/Row';
import { Section } from '../../components/Section';
import { Wrap } from '../../components/Wrap/Wrap';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { markReviewed } from '../../series/review/marks';
import type { MonthReview } from '../../store/selectors/review';
import { editWithUndo } from '../../store/thunks/series';
import type { AppThunk } from '../../store/types';
import { formatCount } from '../../utils/formatNumber';
import { QueueCard } from './QueueCard';

interface QueueProps {
  review: MonthReview;
}

/** What there is to look at, a card at a time. */
export const Queue: React.FC<QueueProps> = ({ review: { results, queue } }) => {
  const checking = useScreenSelector(state => state.reviewing);
  const dispatch = useAppDispatch();
  const { run } = useTask(useSnackbar());
  // A snackbar after each tap would lie over the next card's buttons.
  const [undos, setUndos] = useState<AppThunk[]>([]);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [skipped, waiting] = partition(queue, ({ doc }) =>
    skippedIds.includes(doc.series.id),
  );
  // After the last card, those that were skipped come round again.
  if (waiting.length === 0 && skipped.length > 0) {
    setSkippedIds([]);
  }
  const [shown] = waiting;
  const reviewedCount = results.filter(({ reviewed }) => reviewed).length;
  const place = reviewedCount + skipped.length + 1;

  const accept = () =>
    run(() =>
      setUndos([
        ...undos,
        dispatch(
          editWithUndo(shown.doc.series.id, markReviewed([shown.month])),
        ),
      ]),
    );
  const undo = () =>
    run(() => {
      setUndos(undos.slice(0, -1));
      dispatch(undos[undos.length - 1]);
    });

  return (
    <Section
      title="To look at"
      aside={
        <Wrap>
          {undos.length > 0 && (
            <Button variant="quiet" label="Previous" onPress={undo} />
          )}
          {shown && queue.length > 1 && (
            <Button
              variant="quiet"
              label="Skip"
              onPress={() =>
                setSkippedIds([...skippedIds, shown.doc.series.id])
              }
            />
          )}
          {shown && (
            <AppText
              testID={`queue-place-${place}`}
              aria-live="polite"
              variant="caption"
              tone="muted">
              {`${formatCount(place)} of ${formatCount(reviewedCount + queue.length)}${checking ? ' so far' : ''}`}
            </AppText>
          )}
        </Wrap>
      }>
      {shown ? (
        <QueueCard result={shown} onAccept={accept} />
      ) : (
        <ListCard>
          <Row
            leading={
              <IconDisc icon={checking ? 'clock' : 'check'} accent="green" />
            }
            title={
              checking
                ? 'Still checking'
                : `Nothing ${reviewedCount > 0 ? 'more ' : ''}to look at`
            }
            caption={
              reviewedCount > 0
                ? `${formatCount(reviewedCount)} reviewed`
                : 'Small and ordinary misses are left out'
            }
          />
        </ListCard>
      )}
    </Section>
  );
};
