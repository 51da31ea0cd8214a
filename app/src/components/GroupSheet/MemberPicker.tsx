import { compact } from 'es-toolkit';
import React, { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLayer } from '../../hooks/useLayer';
import { finderFor } from '../../series/names';
import { selectGroups, selectMemberFinder } from '../../store/selectors/groups';
import { selectDocsByName } from '../../store/selectors/seriesList';
import { countOf, formatCount } from '../../utils/formatNumber';
import { toggled } from '../../utils/toggled';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { RadioRow } from '../RadioRow/RadioRow';
import { SearchInput } from '../SearchInput';
import { Sheet } from '../Sheet/Sheet';
import { Wrap } from '../Wrap/Wrap';
import { useStyles } from './styles';

interface MemberPickerProps {
  /** The group itself, and its members. */
  takenIds: ReadonlySet<string>;
  onAdd: (ids: string[]) => void;
}

/** Ticks any number of groups and series. */
export const MemberPicker: React.FC<MemberPickerProps> = ({
  takenIds,
  onAdd,
}) => {
  const styles = useStyles();
  const { close } = useLayer();
  // The sheet keeps its full height, so that the search stays put as rows go.
  const { height } = useWindowDimensions();
  const groups = useAppSelector(selectGroups);
  const docs = useAppSelector(selectDocsByName);
  const docOf = useAppSelector(selectMemberFinder);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const found = useMemo(
    () =>
      [...groups, ...docs.map(doc => doc.series).filter(({ id }) => docOf(id))]
        .filter(({ id }) => !takenIds.has(id))
        .filter(finderFor(search)),
    [docOf, docs, groups, search, takenIds],
  );

  return (
    <Sheet
      title="Add members"
      scrolls={false}
      footer={
        <Button
          label={`Add ${countOf(ticked.size, 'member')}`}
          disabled={ticked.size === 0}
          onPress={() => {
            close();
            onAdd([...ticked]);
          }}
        />
      }>
      <View style={styles.inGutters}>
        <SearchInput label="Search series and groups" onChangeText={setTyped} />
      </View>
      <FlatList
        data={found}
        extraData={ticked}
        keyExtractor={({ id }) => id}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        style={{ height }}
        contentContainerStyle={styles.pick}
        ListHeaderComponent={
          found.length > 1 ? (
            <Wrap>
              <Button
                variant="quiet"
                label={`Select all ${formatCount(found.length)}`}
                onPress={() =>
                  setTicked(new Set([...ticked, ...found.map(({ id }) => id)]))
                }
              />
            </Wrap>
          ) : null
        }
        ListEmptyComponent={
          <AppText variant="emphasis">
            {search === ''
              ? 'There is nothing more to add.'
              : 'Nothing found. Try another part of its name or unit.'}
          </AppText>
        }
        renderItem={({ item }) => (
          <RadioRow
            role="checkbox"
            title={item.name}
            caption={compact([!docOf(item.id) && 'Group', item.unit]).join(
              ' · ',
            )}
            ticked={ticked.has(item.id)}
            onPress={() => setTicked(toggled(ticked, item.id))}
          />
        )}
      />
    </Sheet>
  );
};
