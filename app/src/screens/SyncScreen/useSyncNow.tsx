import React, { useEffect } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Offer } from '../../components/Offer';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLayer } from '../../hooks/useLayer';
import { useOverlay } from '../../hooks/useOverlay';
import { useTask } from '../../hooks/useTask';
import { selectSubscription } from '../../store/selectors/sync';
import { syncNow, uploadAgain } from '../../store/thunks/sync';

const OfferSheet: React.FC = () => {
  const { active } = useAppSelector(selectSubscription);
  const { close } = useLayer();
  useEffect(() => {
    if (active) {
      close();
    }
  }, [active, close]);
  return (
    <Sheet title="Subscribe to sync">
      <Offer />
    </Sheet>
  );
};

/** Sync Now, and the offer or the question that it may lead to. */
export const useSyncNow = () => {
  const dispatch = useAppDispatch();
  const open = useOverlay();
  const { run, busy } = useTask();

  const sync = () =>
    run(async () => {
      const { status } = await dispatch(syncNow());
      if (status === 'offer') {
        open(<OfferSheet />);
      }
      if (status === 'cloudReset') {
        open(
          <ConfirmDialog
            title="Upload your series again?"
            message="Your cloud copy was deleted or replaced, so sync has stopped. Uploading puts this device’s series back in the cloud."
            confirmLabel="Upload"
            destructive={false}
            onConfirm={() => {
              dispatch(uploadAgain());
            }}
          />,
        );
      }
    });

  return { sync, busy };
};
