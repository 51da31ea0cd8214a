import React from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { CardSlice } from '../../components/CardSlice/CardSlice';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { InnerHeader } from '../../components/InnerHeader/InnerHeader';
import { Screen } from '../../components/Screen/Screen';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSnackbar } from '../../hooks/useSnackbar';
import { keyOf } from '../../records/access';
import { selectOutsideChanges } from '../../store/selectors/outsideChanges';
import { dismissChanges } from '../../store/thunks/outsideChanges';
import { countOf } from '../../utils/formatNumber';
import { ChangeRow } from './ChangeRow';
import { useStyles } from './styles';

export const ChangesScreen: React.FC = () => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const listed = useScreenSelector(selectOutsideChanges);

  const keepAll = () => {
    const undo = dispatch(dismissChanges(listed));
    showSnackbar(`Kept ${countOf(listed.length, 'change')}`, () =>
      dispatch(undo),
    );
  };

  return (
    <Screen
      footer={
        listed.length > 0 && (
          <Button
            label={listed.length > 1 ? 'Keep them all' : 'Keep it'}
            onPress={keepAll}
          />
        )
      }>
      <InnerHeader
        title="Changes from others"

        accent="cyan"
      />
      <FlatList
        data={listed}
        keyExtractor={({ doc, change }) =>
          doc.series.id + change.kind + keyOf(change.after)
        }
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState
              icon="check"
              title="Nothing new"
              hint="What another person changes is listed here after a sync, with any edit of yours that was replaced."
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === listed.length - 1}>
            <ChangeRow {...item} />
          </CardSlice>
        )}
      />
    </Screen>
  );
};
