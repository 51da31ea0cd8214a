import React from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRemote } from '../../hooks/useRemote';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { MESSAGES } from '../../services/api/wording';
import { selectSubscription } from '../../store/selectors/sync';
import {
  getPrice,
  hasBilling,
  restoreSubscription,
  subscribe,
} from '../../store/thunks/subscription';
import type { AppDispatch } from '../../store/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { LegalLinks } from '../LegalLinks';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { Shimmer } from '../Shimmer';
import { useStyles } from './styles';

const BENEFITS = [
  'The same series on all your devices',
  'Share a series, and edit it together',
  'A copy in the cloud if you lose your phone',
];

const loadPrice = (dispatch: AppDispatch) => dispatch(getPrice()).unwrap();

/** What the subscription gives and costs, with Subscribe and Restore. */
export const Offer: React.FC = () => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const canBuy = dispatch(hasBilling());
  const { pending } = useAppSelector(selectSubscription);
  const price = useRemote(loadPrice);
  const { run, busy, error } = useTask();

  const buy = (purchase: typeof subscribe) =>
    run(async () => {
      if ((await dispatch(purchase()).unwrap()) === 'subscribed') {
        showSnackbar('Your subscription is active');
      }
    });

  return (
    <View style={styles.offer}>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" size={14} tone="green" />
          <AppText style={styles.words}>{benefit}</AppText>
        </View>
      ))}
      {price.loading && <Shimmer label="Getting the price" />}
      {price.data ? (
        <AppText variant="section">{price.data} a year</AppText>
      ) : null}
      <Notice kind="warning" message={price.error}>
        {canBuy && (
          <Pill label="Try again" icon="rotate-right" onPress={price.reload} />
        )}
      </Notice>
      {pending && <Notice message={MESSAGES.purchasePending} />}
      <Notice kind="error" message={error} />
      <Button
        label="Subscribe"
        busy={busy}
        disabled={!price.data}
        onPress={() => buy(subscribe)}
      />
      <Button
        variant="secondary"
        label="Restore"
        disabled={busy || !canBuy}
        onPress={() => buy(restoreSubscription)}
      />
      <AppText variant="caption" tone="muted">
        Renews every year until you cancel it in your app store’s subscription
        settings. Forecasting stays free, and your series stay on this device
        either way.
      </AppText>
      <LegalLinks />
    </View>
  );
};
