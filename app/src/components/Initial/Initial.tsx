import React from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { useStyles } from './styles';

interface InitialProps {
  email: string;
  large?: boolean;
}

export const Initial: React.FC<InitialProps> = ({ email, large }) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, large && styles.large]}>
      <AppText
        variant={large ? 'sheetTitle' : 'label'}
        tone="onPlum"
        allowFontScaling={false}>
        {email.charAt(0).toUpperCase()}
      </AppText>
    </View>
  );
};
