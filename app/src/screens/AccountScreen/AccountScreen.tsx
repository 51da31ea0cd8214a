import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/IconDisc';
import { Initial } from '../../components/Initial';
import { LegalLinks } from '../../components/LegalLinks';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SignInCard } from '../../components/SignInCard';
import { TabHeader } from '../../components/TabHeader';
import { TabPage } from '../../components/TabPage';
import { TechniqueSheet } from '../../components/TechniqueSheet';
import { TECHNIQUE_NAMES } from '../../config/labels';
import { APP_VERSION } from '../../config/version';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOverlay } from '../../hooks/useOverlay';
import { selectAccount } from '../../store/selectors/sync';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { CloudSection } from './CloudSection';
import { DataSection } from './DataSection';
import { SignOutButton } from './SignOutButton';
import { useStyles } from './styles';
import { SubscriptionSection } from './SubscriptionSection';
import { YearStartRow } from './YearStartRow';

const TECHNIQUE_SETTING = 'Technique for new series';

export const AccountScreen: React.FC = () => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const open = useOverlay();
  const account = useAppSelector(selectAccount);
  const technique = useAppSelector(
    state => state.preferences.newSeriesTechnique,
  );

  const chooseTechnique = () =>
    open(
      <TechniqueSheet
        title={TECHNIQUE_SETTING}
        initial={technique}
        onSave={newSeriesTechnique =>
          dispatch(preferencesChanged({ newSeriesTechnique }))
        }
      />,
    );

  return (
    <TabPage
      header={
        <TabHeader title="Account">
          {account && (
            <View accessible style={styles.identity}>
              <Initial email={account.email} large />
              <View style={styles.words}>
                <AppText variant="emphasis" tone="soft">
                  Signed in as
                </AppText>
                <AppText variant="barTitle">{account.email}</AppText>
              </View>
            </View>
          )}
        </TabHeader>
      }>
      {account ? (
        <SubscriptionSection />
      ) : (
        <SignInCard
          title="Not signed in"
          hint="You need an account only to sync and to share."
        />
      )}
      <Section title="Forecasting">
        <ListCard>
          <Row
            leading={<IconDisc icon="sliders" accent="lime" />}
            title={TECHNIQUE_SETTING}
            caption={TECHNIQUE_NAMES[technique]}
            onPress={chooseTechnique}
          />
          <YearStartRow />
        </ListCard>
      </Section>
      <DataSection />
      {account && (
        <>
          <CloudSection />
          <SignOutButton email={account.email} />
        </>
      )}
      <LegalLinks />
      <AppText variant="caption" tone="muted" align="center">
        Monthcast {APP_VERSION}
      </AppText>
    </TabPage>
  );
};
