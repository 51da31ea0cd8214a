import Clipboard from '@react-native-clipboard/clipboard';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Wrap } from '../../components/Wrap';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { shareMessage } from '../../store/thunks/shareOut';
import { createShareCode } from '../../store/thunks/sharing';
import type { SeriesProps } from '../../types/navigation';
import { formatDay } from '../../utils/formatDate';
import { useStyles } from './styles';

interface CodeCardProps extends SeriesProps {
  code: string | null;
  expiresAt: number | null;
  onCreated: () => Promise<void>;
}

export const CodeCard: React.FC<CodeCardProps> = ({
  doc,
  code,
  expiresAt,
  onCreated,
}) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { run, busy, error } = useTask();
  const sending = useTask(showSnackbar);
  const create = () =>
    run(() =>
      dispatch(createShareCode(doc.series.id)).unwrap().then(onCreated),
    );

  if (!code) {
    return (
      <EmptyState
        icon="user-plus"
        title="Work on it together"
        hint="Anyone who joins with your code can edit this series’ values, events and overrides.">
        <Notice kind="error" message={error} />
        <Button label="Create share code" busy={busy} onPress={create} />
      </EmptyState>
    );
  }

  const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;
  const copy = () => {
    Clipboard.setString(code);
    showSnackbar('Code copied');
  };
  const invitation = `Join “${doc.series.name}” in Monthcast: open Sync, tap “Join a shared series” and enter ${spaced}.`;

  return (
    <Card>
      <View style={styles.code}>
        <AppText tone="muted">Share code</AppText>
        <AppText
          selectable
          testID="share-code"
          variant="title"
          align="center"
          style={styles.letters}>
          {spaced}
        </AppText>
        {expiresAt ? (
          <AppText variant="caption" tone="muted">
            Valid until {formatDay(expiresAt)}
          </AppText>
        ) : null}
      </View>
      <Wrap cards>
        <Button
          variant="secondary"
          icon="copy"
          label="Copy"
          onPress={copy}
          style={styles.half}
        />
        <Button
          icon="share-nodes"
          label="Share"
          onPress={() => sending.run(() => dispatch(shareMessage(invitation)))}
          style={styles.half}
        />
      </Wrap>
      <Notice kind="error" message={error} />
      <Button
        variant="quiet"
        label="Replace with a new code"
        busy={busy}
        onPress={create}
      />
    </Card>
  );
};
