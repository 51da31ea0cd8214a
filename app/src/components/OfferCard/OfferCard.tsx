import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface OfferCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  reason: string;
  acceptLabel: string;
  declineLabel?: string;
  onAccept: () => void;
  onDecline: () => void;
}

/** Suggests a change of settings. Its children show what that would do. */
export const OfferCard: React.FC<OfferCardProps> = ({
  icon,
  title,
  reason,
  acceptLabel,
  declineLabel = 'No thanks',
  onAccept,
  onDecline,
  children,
}) => {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.heading}>
        <IconDisc icon={icon} accent="violet" size={32} />
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText>{reason}</AppText>
      {children}
      <Wrap cards>
        <Button
          variant="secondary"
          label={declineLabel}
          onPress={onDecline}
          style={styles.answer}
        />
        <Button label={acceptLabel} onPress={onAccept} style={styles.answer} />
      </Wrap>
    </Card>
  );
};
