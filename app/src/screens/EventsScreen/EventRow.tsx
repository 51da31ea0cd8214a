import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { SwipeRow } from '../../components/SwipeRow';
import { Wrap } from '../../components/Wrap';
import { EVENT_KIND_NAMES } from '../../config/labels';
import type { EventFields } from '../../series/edits';
import { useTheme } from '../../styles';
import { formatMonth } from '../../utils/formatDate';
import type { Effect } from './effect';
import { useStyles } from './styles';

interface EventRowProps {
  event: EventFields;
  effect: Effect;
  yearly: boolean;
  first: boolean;
  last: boolean;
  editable: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

export const EventRow: React.FC<EventRowProps> = ({
  event,
  effect,
  yearly,
  first,
  last,
  editable,
  onEdit,
  onDelete,
}) => {
  const styles = useStyles();
  const accent = event.kind === 'special' ? 'cyan' : 'amber';
  const backgroundColor = useTheme().accents[accent].base;
  const kindName = `${EVENT_KIND_NAMES[event.kind]}${yearly ? ', every year' : ''}`;
  const title =
    event.label || (event.kind === 'special' ? 'Event' : 'Promotion');
  const month = formatMonth(event.month);

  const content = (
    <View style={styles.row}>
      <View style={styles.timeline}>
        <View style={[styles.rail, first && styles.noRail]} />
        <View style={[styles.dot, { backgroundColor }]} />
        <View style={[styles.rail, last && styles.noRail]} />
      </View>
      <View style={styles.words}>
        <Wrap spread>
          <AppText variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          {effect.figure ? (
            <AppText variant="value">{effect.figure}</AppText>
          ) : null}
        </Wrap>
        <Wrap spread>
          <Chip label={kindName} accent={accent} />
          <AppText variant="caption" tone="muted">
            {month}
          </AppText>
        </Wrap>
        {effect.note ? (
          <AppText variant="caption" tone="muted">
            {effect.note}
          </AppText>
        ) : null}
      </View>
    </View>
  );

  return editable ? (
    <SwipeRow
      label={[title, effect.figure, kindName, month, effect.note]
        .filter(Boolean)
        .join(', ')}
      onPress={onEdit}
      actionLabel="Delete"
      onAction={onDelete}>
      {content}
    </SwipeRow>
  ) : (
    content
  );
};
