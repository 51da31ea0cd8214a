import React, { type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface FigureProps {
  label: string;
  figure: string;
  unit?: string;
  /** Before the label. */
  icon?: IconName;
  aside?: ReactNode;
}

/** A header's one large number. */
export const Figure: React.FC<FigureProps> = ({
  label,
  figure,
  unit,
  icon,
  aside,
}) => (
  <View>
    <AppText variant="emphasis" tone="soft" numberOfLines={4}>
      {icon && (
        <>
          <Icon name={icon} size={12} tone="soft" />
          {'  '}
        </>
      )}
      {label}
    </AppText>
    <Wrap spread>
      <Wrap style={useStyles().amount}>
        <AppText variant="figure">{figure}</AppText>
        {unit ? (
          <AppText variant="value" tone="soft">
            {unit}
          </AppText>
        ) : null}
      </Wrap>
      {aside}
    </Wrap>
  </View>
);
