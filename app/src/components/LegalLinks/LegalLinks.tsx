import React from 'react';
import { useLinks } from '../../hooks/useLinks';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

export const LegalLinks: React.FC = () => {
  const styles = useStyles();
  const { openPrivacyPolicy, openTerms } = useLinks();
  const links = [
    { label: 'Privacy Policy', open: openPrivacyPolicy },
    { label: 'Terms of Use', open: openTerms },
  ];
  return (
    <Wrap style={styles.links}>
      {links.map(({ label, open }) => (
        <Touchable key={label} role="link" label={label} onPress={open}>
          <AppText variant="emphasis" tone="violet">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Wrap>
  );
};
