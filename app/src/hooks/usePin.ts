import { selectPinnedId } from '../store/selectors/planning';
import { useAccountSettings } from './useAccountSettings';
import { useAppSelector } from './useAppSelector';

/** Whether the home screen is pinned to this, and the way to change that. */
export const usePin = (id: string) => {
  const pinned = useAppSelector(selectPinnedId) === id;
  const change = useAccountSettings();
  return {
    pinned,
    label: pinned ? 'Unpin from the home screen' : 'Pin to the home screen',
    toggle: () =>
      change(
        { pinnedId: pinned ? null : id },
        pinned ? 'Unpinned' : 'The home screen now leads with this',
      ),
  };
};
