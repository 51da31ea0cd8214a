import React from 'react';
import { shallowEqual } from 'react-redux';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { IconDisc } from '../../components/IconDisc/IconDisc';
import { ListCard } from '../../components/ListCard/ListCard';
import { Row } from '../../components/Row/Row';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOverlay } from '../../hooks/useOverlay';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  selectExampleDocs,
  selectExampleGroups,
} from '../../store/selectors/example';
import { removeExample } from '../../store/thunks/example';
import { formatNames } from '../../utils/formatNames';

/** Shown for as long as any of the example is left. */
export const ExampleCard: React.FC = () => {
  const dispatch = useAppDispatch();
  const open = useOverlay();
  const showSnackbar = useSnackbar();
  const names = useScreenSelector(
    state =>
      [
        ...selectExampleDocs(state).map(doc => doc.series),
        ...selectExampleGroups(state),
      ].map(({ name }) => name),
    shallowEqual,
  );

  const remove = () => {
    const undo = dispatch(removeExample());
    showSnackbar('Example removed', () => dispatch(undo));
  };

  return names.length === 0 ? null : (
    <ListCard>
      <Row
        leading={<IconDisc icon="mug-hot" accent="amber" />}
        title="Remove the example"
        caption="An invented café, to look around in"
        onPress={() =>
          open(
            <ConfirmDialog
              title="Remove the example?"
              message={`${formatNames(names, names.length)} will be deleted, with anything that you entered there.`}
              confirmLabel="Remove"
              onConfirm={remove}
            />,
          )
        }
      />
    </ListCard>
  );
};
