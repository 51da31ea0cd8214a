import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { useStyles } from './styles';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint: string;
}

/** Says why there is nothing here. Its children are the ways forward. */
export const EmptyState: React.FC<EmptyStateProps> = ({
  icon,
  title,
  hint,
  children,
}) => {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <IconDisc icon={icon} accent="violet" size={50} />
        <AppText role="heading" variant="label" align="center">
          {title}
        </AppText>
        <AppText tone="muted" align="center">
          {hint}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
};
