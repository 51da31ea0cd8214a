import React from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Offer } from '../../components/Offer';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useLayer } from '../../hooks/useLayer';
import { useOverlay } from '../../hooks/useOverlay';
import { useTask } from '../../hooks/useTask';
import { syncNow, uploadAgain } from '../../store/thunks/sync';

const OfferSheet: React.FC = () => (
  <Sheet title="Subscribe to sync">
    <Offer onSubscribed={useLayer().close} />
  </Sheet>
);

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
