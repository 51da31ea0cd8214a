import { mayWrite } from '@monthcast/domain';
import { upperFirst } from 'es-toolkit';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { Pill } from '../../components/Pill/Pill';
import { Wrap } from '../../components/Wrap/Wrap';
import { useEdit } from '../../hooks/useEdit';
import { useRights } from '../../hooks/useRights';
import { isLive } from '../../records/access';
import { nameAuthor, restoreChange } from '../../series/outsideChanges';
import {
  monthOfRecord,
  titleOfRecord,
  wordRecord,
} from '../../series/recordWording';
import { roleOf } from '../../series/rights';
import type { ListedChange } from '../../store/selectors/outsideChanges';
import type { OutsideChange } from '../../types/outsideChange';
import { useStyles } from './styles';

const wordWho = ({ author, lost }: OutsideChange): string => {
  if (author === 'unknown' || author === null) {
    return `Your edit here lost to a later one ${author ? 'made elsewhere' : 'on another of your devices'}`;
  }
  return lost
    ? `Your edit here lost to a later one by ${nameAuthor(author)}`
    : `By ${nameAuthor(author)}`;
};

export const ChangeRow: React.FC<ListedChange> = ({ doc, change }) => {
  const { kind, before, after } = change;
  const styles = useStyles();
  const edit = useEdit(doc.series.id);
  const { canEdit } = useRights(doc);
  const month = monthOfRecord(after);
  const title = `${doc.series.name} · ${titleOfRecord(kind, after)}`;
  const old = before && isLive(before) ? before : undefined;
  const from = old ? wordRecord(old, after, month) : 'nothing';
  const to = wordRecord(after, old, month);

  return (
    <Wrap spread style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={`${title}: from ${from} to ${to}. ${wordWho(change)}`}
        style={styles.words}>
        <AppText variant="rowTitle">{title}</AppText>
        <Wrap>
          <AppText tone="muted">{upperFirst(from)}</AppText>
          <Icon name="arrow-right" size={11} tone="muted" />
          <AppText variant="strong">{to}</AppText>
        </Wrap>
        <AppText variant="caption" tone={change.lost ? 'amber' : 'muted'}>
          {wordWho(change)}
        </AppText>
      </View>
      {canEdit && mayWrite(roleOf(doc), kind) && (
        <Pill
          label={old ? 'Restore' : 'Remove'}
          on="card"
          onPress={() =>
            edit(restoreChange(change), {
              message: `${title} ${old ? 'restored' : 'removed'}`,
            })
          }
        />
      )}
    </Wrap>
  );
};
