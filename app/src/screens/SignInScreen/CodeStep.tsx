import { zodResolver } from '@hookform/resolvers/zod';
import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@monthcast/domain';
import React from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { Wrap } from '../../components/Wrap';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { requestCode, verifyCode } from '../../store/thunks/account';
import { useStyles } from './styles';

export interface Challenge {
  email: string;
  challengeId: string;
}

interface CodeStepProps {
  challenge: Challenge;
  onResent: (challenge: Challenge) => void;
  onOtherAddress: () => void;
  onSignedIn: () => void;
}

const formSchema = z.object({
  code: z
    .string()
    .transform(text => text.replace(/\s/g, ''))
    .pipe(signInCodeSchema),
});

export const CodeStep: React.FC<CodeStepProps> = ({
  challenge: { email, challengeId },
  onResent,
  onOtherAddress,
  onSignedIn,
}) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const { run, busy, error } = useTask();

  const signIn = () =>
    run(
      form.handleSubmit(async ({ code }) => {
        const attempt = dispatch(verifyCode({ challengeId, code }));
        // Leaving the screen, by any way, cancels the sign-in.
        const stopWatching = navigation.addListener('beforeRemove', () =>
          attempt.abort(),
        );
        const ended = await attempt.finally(stopWatching);
        if (!(verifyCode.rejected.match(ended) && ended.meta.aborted)) {
          await attempt.unwrap();
          onSignedIn();
        }
      }),
    );
  const resend = () =>
    run(async () => {
      onResent({
        email,
        challengeId: await dispatch(requestCode(email)).unwrap(),
      });
      form.reset();
      showSnackbar('A new code is on its way');
    });

  return (
    <>
      <AppText role="heading" variant="sheetTitle" align="center">
        Check your e-mail
      </AppText>
      <AppText tone="muted" align="center" style={styles.lead}>
        We sent {SIGN_IN_CODE_LENGTH} digits to {email}. They work once, for 10
        minutes.
      </AppText>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={signIn}
        style={styles.input}
      />
      <Notice kind="error" message={error} />
      <Button label="Sign in" busy={busy} onPress={signIn} />
      <Wrap spread>
        <Button
          variant="quiet"
          label="Send a new code"
          disabled={busy}
          onPress={resend}
        />
        <Button
          variant="quiet"
          label="Change address"
          disabled={busy}
          onPress={onOtherAddress}
        />
      </Wrap>
    </>
  );
};
