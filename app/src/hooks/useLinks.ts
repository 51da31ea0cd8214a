import { Linking, Platform } from 'react-native';
import { selectAccount } from '../store/selectors/sync';
import { getLinks } from '../store/thunks/links';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';
import { useSnackbar } from './useSnackbar';

const OWN_STORE = Platform.OS === 'android' ? 'android' : 'ios';

/** Opens the publisher's pages, and the store that sold the subscription. */
export const useLinks = () => {
  const links = useAppDispatch()(getLinks());
  const showSnackbar = useSnackbar();
  const store = useAppSelector(
    state => selectAccount(state)?.purchasedOn ?? OWN_STORE,
  );

  const open = async (url: string) => {
    try {
      await Linking.openURL(url);
    } catch {
      showSnackbar('That page couldn’t be opened');
    }
  };

  return {
    openPrivacyPolicy: () => open(links.privacyPolicy),
    openTerms: () => open(links.terms),
    manageSubscription: () => open(links.manageSubscription[store]),
  };
};
