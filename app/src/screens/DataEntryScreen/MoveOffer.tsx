import React from 'react';
import type { ActiveCell } from '../../components/AmountCell';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { ScrollArea } from '../../components/ScrollArea';
import { useCalendar } from '../../hooks/useCalendar';
import { useEdit } from '../../hooks/useEdit';
import { useOffer } from '../../hooks/useOffer';
import { lastActualOf } from '../../records/column';
import { endHistoryAt } from '../../series/history';
import type { SeriesProps } from '../../types/navigation';
import { formatMonth } from '../../utils/formatDate';
import { useStyles } from './styles';

interface MoveOfferProps extends SeriesProps {
  activeCell: ActiveCell;
}

/** Asks about a history that runs past today. It leaves the keypad alone. */
export const MoveOffer: React.FC<MoveOfferProps> = ({ doc, activeCell }) => {
  const styles = useStyles();
  const { thisMonth, lastMonth } = useCalendar();
  const { allowed, hide } = useOffer('moveHistory', doc);
  const edit = useEdit(doc.series.id);
  const last = lastActualOf(doc.observations)?.month;
  if (!allowed || !last || last <= thisMonth) {
    return null;
  }

  const move = () => {
    if (activeCell.current?.save() ?? true) {
      edit(endHistoryAt(lastMonth), {
        message: `Values now end in ${formatMonth(lastMonth)}`,
      });
    }
  };

  return (
    <ScrollArea
      style={styles.offer}
      contentContainerStyle={styles.offerContent}>
      <Notice
        kind="warning"
        message={`Values run past today, to ${formatMonth(last)}. Move them all once you’re done?`}>
        <Pill label="Move to end last month" onPress={move} />
        <Pill label="Keep" onPress={hide} />
      </Notice>
    </ScrollArea>
  );
};
