import React, { useRef, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFieldInView } from '../../hooks/useFieldInView';
import { useOverlay } from '../../hooks/useOverlay';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { useSnackbar } from '../../hooks/useSnackbar';
import { saveGroup } from '../../series/group/save';
import { wordCountedTwice } from '../../series/group/wording';
import {
  selectGroupTree,
  selectMemberNamer,
} from '../../store/selectors/groups';
import { editAccountWithUndo } from '../../store/thunks/accountDoc';
import { countOf } from '../../utils/formatNumber';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';
import { Pill } from '../Pill/Pill';
import { Sheet } from '../Sheet/Sheet';
import { TextField } from '../TextField/TextField';
import { Wrap } from '../Wrap/Wrap';
import { lacksRate, mayNeedRate, type DraftMember } from './draft';
import { MemberPicker } from './MemberPicker';
import { MemberRow } from './MemberRow';
import { useStyles } from './styles';
import { useGroupDraft, type DraftSource } from './useGroupDraft';

interface GroupSheetProps extends DraftSource {
  onSaved?: (groupId: string) => void;
}

/** Makes a group, or changes its name, unit and members. */
export const GroupSheet: React.FC<GroupSheetProps> = ({
  onSaved,
  ...source
}) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const open = useOverlay();
  const showSnackbar = useSnackbar();
  const tree = useAppSelector(selectGroupTree);
  const named = useAppSelector(selectMemberNamer);
  const {
    id,
    form,
    draft,
    unit,
    dirty,
    changeOf,
    add,
    change,
    remove,
    setDraft,
  } = useGroupDraft(source);
  const [showsRates, setShowsRates] = useState(() =>
    draft.some(member => member.rate !== '' && !mayNeedRate(member, unit)),
  );
  const list = useRef<FlatList<DraftMember>>(null);
  const keepFieldInView = useFieldInView(
    () => list.current?.getNativeScrollRef() as ScrollView | null,
  );

  const { submit, error } = useSheetSubmit(form, (fields, changes) => {
    const undo = dispatch(
      editAccountWithUndo(saveGroup(changeOf(fields, changes))),
    );
    onSaved?.(id);
    if (dirty) {
      showSnackbar(source.group ? 'Group changed' : 'Group made', () =>
        dispatch(undo),
      );
    }
  });
  const lacksRates = draft.some(member => lacksRate(member, unit));
  const countAsTheyAre = () =>
    setDraft(
      draft.map(member =>
        lacksRate(member, unit) ? { ...member, rate: '1' } : member,
      ),
    );
  const pick = () =>
    open(
      <MemberPicker
        takenIds={new Set([id, ...draft.map(({ memberId }) => memberId)])}
        onAdd={add}
      />,
    );
  const leaves = tree.flatten(
    draft.map(({ memberId, sign }) => ({ memberId, factor: sign })),
  );

  return (
    <Sheet
      title={source.group ? 'Edit group' : 'Make a group'}
      dirty={dirty}
      scrolls={false}
      footer={
        <>
          <Notice kind="error" message={error}>
            {lacksRates && (
              <Pill label="Use a rate of 1" onPress={countAsTheyAre} />
            )}
          </Notice>
          <Button label="Save" onPress={submit} />
        </>
      }>
      <FlatList
        ref={list}
        data={draft}
        keyExtractor={({ memberId }) => memberId}
        initialNumToRender={8}
        windowSize={5}
        removeClippedSubviews={false}
        tabIndex={0}
        ListHeaderComponent={
          <View style={styles.fields}>
            <TextField
              control={form.control}
              name="name"
              label="Name"
              placeholder="Profit, Drinks, All stores…"
              autoFocus={!source.group}
              returnKeyType="done"
            />
            <TextField
              control={form.control}
              name="unit"
              label="Unit"
              hint="A member in another unit needs a price or rate."
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="done"
            />
            <Notice
              kind="warning"
              message={wordCountedTwice(
                leaves,
                memberId => named(memberId)?.name,
              )}
            />
            <View>
              <Wrap spread>
                <AppText variant="label">
                  {countOf(draft.length, 'member')}
                </AppText>
                <Button
                  variant="quiet"
                  icon="plus"
                  label="Add members"
                  onPress={pick}
                />
              </Wrap>
              {draft.length > 0 && (
                <AppText variant="caption" tone="muted">
                  Tap a sign to switch between adding and subtracting.
                </AppText>
              )}
            </View>
          </View>
        }
        ListFooterComponent={
          showsRates ||
          draft.every(member => mayNeedRate(member, unit)) ? null : (
            <Button
              variant="quiet"
              label="Multiply by a rate or share"
              onPress={() => setShowsRates(true)}
            />
          )
        }
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            groupUnit={unit}
            showsRate={showsRates}
            checked={error !== null}
            onChange={change}
            onRemove={remove}
          />
        )}
        {...keepFieldInView}
      />
    </Sheet>
  );
};
