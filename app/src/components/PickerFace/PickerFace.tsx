import React from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useStyles } from './styles';

export interface PickerFaceProps {
  text: string;
  icon?: IconName;
  /** A pill sits on a header. */
  look?: 'field' | 'pill';
}

/** How a closed picker looks. */
export const PickerFace: React.FC<PickerFaceProps> = ({
  text,
  icon,
  look = 'field',
}) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.face, styles[look]]}>
      {icon && <Icon name={icon} size={13} tone="muted" />}
      <AppText
        variant={look === 'pill' ? 'emphasis' : 'rowTitle'}
        style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-down" size={12} />
    </View>
  );
};
