import React from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconDisc } from '../../components/IconDisc';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOverlay } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import { deleteAccount, deleteCloudData } from '../../store/thunks/account';

const EFFECTS =
  'The people you share with lose your series. You leave any series that you joined, and keep a read-only copy. Your own stay on this device. This doesn’t cancel a subscription: do that in your app store.';

const DELETIONS = [
  {
    thunk: deleteCloudData,
    icon: 'trash',
    title: 'Delete Cloud Data',
    caption: 'Removes server copies. Local data stays.',
    warning: `Your series are erased from our server. ${EFFECTS}`,
    done: 'Cloud data deleted',
  },
  {
    thunk: deleteAccount,
    icon: 'user-xmark',
    title: 'Delete account',
    caption: 'Also removes your cloud data.',
    warning: `Your account and its cloud data are erased for good. ${EFFECTS}`,
    done: 'Account deleted',
  },
] as const;

export const CloudSection: React.FC = () => {
  const dispatch = useAppDispatch();
  const open = useOverlay();
  const showSnackbar = useSnackbar();

  const ask = ({ thunk, title, warning, done }: (typeof DELETIONS)[number]) =>
    open(
      <ConfirmDialog
        title={`${title}?`}
        message={warning}
        confirmLabel="Delete"
        onConfirm={async () => {
          await dispatch(thunk()).unwrap();
          showSnackbar(done);
        }}
      />,
    );

  return (
    <Section title="In the cloud">
      <ListCard>
        {DELETIONS.map(deletion => (
          <Row
            key={deletion.title}
            leading={<IconDisc icon={deletion.icon} accent="red" />}
            title={deletion.title}
            caption={deletion.caption}
            destructive
            onPress={() => ask(deletion)}
          />
        ))}
      </ListCard>
    </Section>
  );
};
