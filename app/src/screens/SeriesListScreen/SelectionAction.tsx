import React from 'react';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useStyles } from './styles';

interface SelectionActionProps {
  label: string;
  icon: IconName;
  disabled: boolean;
  onPress: () => void;
}

export const SelectionAction: React.FC<SelectionActionProps> = ({
  label,
  icon,
  disabled,
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.action}>
      <Icon name={icon} size={15} />
      <AppText variant="chip" align="center" style={styles.actionLabel}>
        {label}
      </AppText>
    </Touchable>
  );
};
