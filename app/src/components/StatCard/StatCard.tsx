import React from 'react';
import { View } from 'react-native';
import type { AccentName } from '../../styles';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { useStyles } from './styles';

interface StatCardProps {
  icon: IconName;
  accent: AccentName;
  label: string;
  value: string;
}

/** One of a pair of half-width figures. */
export const StatCard: React.FC<StatCardProps> = ({
  icon,
  accent,
  label,
  value,
}) => (
  <Card
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    style={useStyles().card}>
    <IconDisc icon={icon} accent={accent} size={30} />
    <View>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="section">{value}</AppText>
    </View>
  </Card>
);
