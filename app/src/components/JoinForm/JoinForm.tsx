import { zodResolver } from '@hookform/resolvers/zod';
import { normalizeShareCode, SHARE_CODE_LENGTH } from '@monthcast/domain';
import React from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { joinSeries, type JoinOutcome } from '../../store/thunks/sharing';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { TextField } from '../TextField';

const formSchema = z.object({
  code: z
    .string()
    .transform(normalizeShareCode)
    .pipe(
      z
        .string()
        .length(
          SHARE_CODE_LENGTH,
          `A code has ${SHARE_CODE_LENGTH} letters and digits.`,
        ),
    ),
});

const OUTCOMES: Record<JoinOutcome, string> = {
  added: 'It is in your series now',
  alreadyJoined: 'It is already in your series',
  own: 'That code is for your own series',
};

/** Takes a share code, and opens its series. */
export const JoinForm: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const { run, busy, error } = useTask();

  const join = () =>
    run(
      form.handleSubmit(async ({ code }) => {
        const { seriesId, outcome } = await dispatch(joinSeries(code)).unwrap();
        showSnackbar(OUTCOMES[outcome]);
        if (navigation.isFocused()) {
          navigation.popToTop();
          navigation.navigate('SeriesTab', {
            screen: 'SeriesDetail',
            params: { seriesId },
            pop: true,
          });
        }
      }),
    );

  return (
    <Card>
      <TextField
        control={form.control}
        name="code"
        label="Share code"
        placeholder="ABCD 2345"
        hint="The owner finds it under Share, on the series."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={join}
      />
      <Notice kind="error" message={error} />
      <Button label="Join" busy={busy} onPress={join} />
    </Card>
  );
};
