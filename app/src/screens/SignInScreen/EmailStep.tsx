import { zodResolver } from '@hookform/resolvers/zod';
import { challengeRequestSchema } from '@monthcast/domain';
import React from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useTask } from '../../hooks/useTask';
import { requestCode } from '../../store/thunks/account';
import type { Challenge } from './CodeStep';
import { useStyles } from './styles';

interface EmailStepProps {
  initial: string;
  onSent: (challenge: Challenge) => void;
}

export const EmailStep: React.FC<EmailStepProps> = ({ initial, onSent }) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(challengeRequestSchema),
    defaultValues: { email: initial },
  });
  const { run, busy, error } = useTask();
  const send = () =>
    run(
      form.handleSubmit(async ({ email }) =>
        onSent({
          email,
          challengeId: await dispatch(requestCode(email)).unwrap(),
        }),
      ),
    );

  return (
    <>
      <AppText role="heading" variant="sheetTitle" align="center">
        Sign in
      </AppText>
      <AppText tone="muted" align="center" style={styles.lead}>
        We’ll e-mail you a code. There is no password, and your first sign-in
        creates your account.
      </AppText>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={send}
        style={styles.input}
      />
      <Notice kind="error" message={error} />
      <Button label="Send code" busy={busy} onPress={send} />
    </>
  );
};
