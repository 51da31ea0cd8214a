import React, { useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { ClaimDialog } from '../../components/ClaimDialog';
import { Gradient } from '../../components/Gradient';
import { IconButton } from '../../components/IconButton';
import { ScrollArea } from '../../components/ScrollArea';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import { MESSAGES } from '../../services/api/wording';
import { selectUnclaimedNames } from '../../store/selectors/ownership';
import { selectAccount } from '../../store/selectors/sync';
import { useTheme } from '../../styles';
import { CodeStep, type Challenge } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useStyles } from './styles';

const RIBBON = 'M0 74C28 58 46 92 100 56V71C50 104 30 72 0 89Z';

export const SignInScreen: React.FC = () => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const open = useOverlay();
  const showSnackbar = useSnackbar();
  const [email, setEmail] = useState('');
  const [challengeId, setChallengeId] = useState<string | null>(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!selectAccount(store.getState())) {
          showSnackbar(MESSAGES.signInIncomplete);
        }
      }),
    [navigation, showSnackbar, store],
  );

  const awaitCode = (challenge: Challenge) => {
    setEmail(challenge.email);
    setChallengeId(challenge.challengeId);
  };

  const finish = () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    if (selectUnclaimedNames(store.getState()).length > 0) {
      open(<ClaimDialog />);
    }
  };

  return (
    <View style={styles.page}>
      <Gradient
        stops={useTheme().gradient}
        degrees={80}
        shape={RIBBON}
        opacity={0.25}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <View style={styles.bar}>
            <IconButton
              icon="xmark"
              label="Cancel"
              onPress={navigation.goBack}
            />
            <AppText variant="section" align="center" style={styles.wordmark}>
              Monthcast
            </AppText>
          </View>
          <ScrollArea contentContainerStyle={styles.content}>
            {challengeId === null ? (
              <EmailStep initial={email} onSent={awaitCode} />
            ) : (
              <CodeStep
                challenge={{ email, challengeId }}
                onResent={awaitCode}
                onOtherAddress={() => setChallengeId(null)}
                onSignedIn={finish}
              />
            )}
          </ScrollArea>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
};
