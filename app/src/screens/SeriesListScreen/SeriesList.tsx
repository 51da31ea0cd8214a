import { useIsFocused } from '@react-navigation/native';
import React, {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {
  FlatList,
  useWindowDimensions,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Fab } from '../../components/Fab';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatusBarCover } from '../../components/StatusBarCover';
import { Wrap } from '../../components/Wrap';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBackButton } from '../../hooks/useBackButton';
import { useCalendar } from '../../hooks/useCalendar';
import { useGroupFilter } from '../../hooks/useGroupFilter';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useStableCallback } from '../../hooks/useStableCallback';
import { finderFor } from '../../series/names';
import { selectGroups } from '../../store/selectors/groups';
import {
  selectListedIds,
  selectListFormat,
  type ListQuery,
} from '../../store/selectors/seriesList';
import { toggled } from '../../utils/toggled';
import { FilterStatus } from './FilterStatus';
import { GroupRows } from './GroupRows';
import { GroupSelect } from './GroupSelect';
import { ListTools, type Filter, type SearchState } from './ListTools';
import { Overview } from './Overview';
import { SelectionBar } from './SelectionBar';
import { SeriesRow } from './SeriesRow';
import { ROW_HEIGHT, useStyles } from './styles';
import { useListScroll } from './useListScroll';
import { useNewSeries } from './useNewSeries';

interface SeriesListProps {
  count: number;
}

/** About what the header, the section title and the tab bar take. */
const AROUND_THE_ROWS = 340;
const FEWEST_ROWS_A_SCREEN = 5;
/** By place, so that a search fills the rows that there are rather than make new ones. */
const keyOfPlace = (_id: string, index: number) => String(index);

const NO_FILTER: Filter = { search: '', onlyNeedingAttention: false };

export const SeriesList: React.FC<SeriesListProps> = ({ count }) => {
  const styles = useStyles();
  const { create, startImport, openingFile } = useNewSeries();
  const { thisMonth, lastMonth } = useCalendar();
  const windowHeight = useWindowDimensions().height;
  const rowsAScreen = Math.max(
    FEWEST_ROWS_A_SCREEN,
    Math.floor((windowHeight - AROUND_THE_ROWS) / ROW_HEIGHT),
  );
  const long = count > rowsAScreen;

  const [filter, setFilter] = useState(NO_FILTER);
  const sortOrder = useAppSelector(state => state.preferences.sortOrder);

  const groups = useScreenSelector(selectGroups);
  const within = useGroupFilter();

  const format = useScreenSelector(selectListFormat);
  // An order other than by name is never left unsaid.
  const [search, setSearch] = useState<SearchState>(
    sortOrder === 'name' ? 'folded' : 'shown',
  );
  const query: ListQuery = long
    ? { ...filter, sortOrder, lastMonth, groupId: within?.id }
    : { ...NO_FILTER, sortOrder: 'name', lastMonth, groupId: within?.id };
  const ids = useScreenSelector(
    state => selectListedIds(state, query),
    shallowEqual,
  );

  // A new filter changes one screenful first, and the rows under it afterwards.
  const [earlierIds, setEarlierIds] = useState(ids);
  useEffect(() => startTransition(() => setEarlierIds(ids)), [ids]);
  const shownIds = useMemo(
    () =>
      earlierIds === ids
        ? ids
        : [
            ...ids.slice(0, rowsAScreen),
            ...earlierIds.slice(rowsAScreen, ids.length),
          ],
    [earlierIds, ids, rowsAScreen],
  );

  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const endSelection = () => setSelection(null);
  const toggle = useCallback(
    (id: string) => setSelection(selected => toggled(selected, id)),
    [],
  );
  useBackButton(endSelection, useIsFocused() && selection !== null);
  const { list, searchOffset, raiseTools, onTitleLayout, onToolsLayout } =
    useListScroll(within?.id);
  const foundGroups = query.search.trim()
    ? groups.filter(finderFor(query.search))
    : [];

  const showReasons = query.onlyNeedingAttention;
  const showMiss = query.sortOrder === 'miss' && !showReasons;
  const lastAt = shownIds.length - 1;
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<string>) => (
      <SeriesRow
        seriesId={item}
        first={index === 0}
        last={index === lastAt}
        thisMonth={thisMonth}
        format={format}
        showReasons={showReasons}
        showMiss={showMiss}
        selected={selection?.has(item)}
        onToggle={toggle}
      />
    ),
    [format, lastAt, selection, showMiss, showReasons, thisMonth, toggle],
  );
  const onImport = useStableCallback(startImport);
  const unfoldSearch = useCallback(() => setSearch('asked'), []);

  const titleAside = selection ? (
    <Wrap>
      <Button
        variant="quiet"
        label="Select all"
        onPress={() => setSelection(new Set([...selection, ...ids]))}
      />
      <Button variant="quiet" label="Cancel" onPress={endSelection} />
    </Wrap>
  ) : long ? (
    <Button
      variant="quiet"
      label="Select"
      onPress={() => setSelection(new Set())}
    />
  ) : (
    <AppText variant="caption" tone="muted">
      Last actual
    </AppText>
  );

  const header = (
    <>
      <Overview
        within={within}
        importing={openingFile}
        onImport={onImport}
        onSearch={long && search === 'folded' ? unfoldSearch : undefined}
      />
      <View style={styles.tools} onLayout={onTitleLayout}>
        <Section title="Your series" aside={titleAside} />
        {groups.length > 0 && (long || within) && (
          <GroupSelect groups={groups} value={within?.id} />
        )}
      </View>
      {long && (
        <View onLayout={onToolsLayout}>
          <ListTools
            query={query}
            search={search}
            onFilter={setFilter}
            onSearchFocus={raiseTools}
          />
        </View>
      )}
      {foundGroups.length > 0 && (
        <View style={styles.aboveRows}>
          <GroupRows groups={foundGroups} />
        </View>
      )}
      <FilterStatus
        query={query}
        listedCount={ids.length + foundGroups.length}
        onShowAll={() => setFilter({ ...filter, onlyNeedingAttention: false })}
      />
    </>
  );

  return (
    <Screen
      footer={
        selection && (
          <SelectionBar ids={selection} listedIds={ids} onDone={endSelection} />
        )
      }>
      <StatusBarCover>
        {scrollProps => (
          <FlatList
            ref={list}
            data={shownIds}
            keyExtractor={keyOfPlace}
            initialNumToRender={rowsAScreen + 1}
            maxToRenderPerBatch={2}
            updateCellsBatchingPeriod={16}
            windowSize={4}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.list,
              query.search !== '' && { minHeight: searchOffset + windowHeight },
            ]}
            ListHeaderComponent={header}
            renderItem={renderRow}

            {...scrollProps}
          />
        )}
      </StatusBarCover>
      {!selection && <Fab label="Create Series" onPress={create} />}
    </Screen>
  );
};
