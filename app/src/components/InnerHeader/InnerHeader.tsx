import React, { type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme, type AccentName } from '../../styles';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface InnerHeaderProps {
  title: string;
  subtitle?: string;
  accent: AccentName;
  aside?: ReactNode;
}

export const InnerHeader: React.FC<InnerHeaderProps> = ({
  title,
  subtitle,
  accent,
  aside,
}) => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = useTheme().accents[accent].header;
  return (
    <View style={[styles.header, { paddingTop, backgroundColor }]}>
      <View style={styles.bar}>
        <IconButton
          icon="arrow-left"
          label="Back"
          on="header"
          onPress={navigation.goBack}
        />
        <Wrap spread style={styles.besideBack}>
          <View style={styles.titles}>
            <AppText role="heading" variant="barTitle" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" tone="soft" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {aside}
        </Wrap>
      </View>
    </View>
  );
};
