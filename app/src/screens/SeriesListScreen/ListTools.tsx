import React, { startTransition, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button/Button';
import { SearchInput } from '../../components/SearchInput';
import { Segments } from '../../components/Segments';
import { Select } from '../../components/Select';
import { Wrap } from '../../components/Wrap';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import {
  selectListCounts,
  type ListQuery,
} from '../../store/selectors/seriesList';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { formatCount } from '../../utils/formatNumber';
import { useStyles } from './styles';

export type Filter = Pick<ListQuery, 'search' | 'onlyNeedingAttention'>;

/** Search and sort stay folded away until they are asked for. */
export type SearchState = 'folded' | 'shown' | 'asked';

interface ListToolsProps {
  search: SearchState;
  query: ListQuery;

  onFilter: (change: (filter: Filter) => Filter) => void;
  onSearchFocus: () => void;
}

const SORT_OPTIONS = [
  { value: 'name', label: 'Name' },
  { value: 'recent', label: 'Recently changed' },
  { value: 'miss', label: 'Largest miss' },
] as const;

export const ListTools: React.FC<ListToolsProps> = ({
  query,
  search,
  onFilter,
  onSearchFocus,
}) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [initialSearch] = useState(query.search);
  const [count, needing] = useScreenSelector(
    state => selectListCounts(state, query),
    shallowEqual,
  );
  const reviewing = useScreenSelector(state => state.reviewing);
  // As a transition, so that drawing the new rows never holds up a keystroke.
  const change = (changes: Partial<Filter>) =>
    startTransition(() => onFilter(filter => ({ ...filter, ...changes })));

  return (
    <View style={styles.tools}>
      {search !== 'folded' && (
        <Wrap style={styles.searchLine}>
          <SearchInput
            label="Search"
            defaultValue={initialSearch}
            autoFocus={search === 'asked'}
            onFocus={onSearchFocus}
            onChangeText={text => change({ search: text })}
            style={styles.search}
          />
          {!query.onlyNeedingAttention && (
            <Select
              label="Sort by"
              icon="arrow-down-wide-short"
              options={SORT_OPTIONS}
              value={query.sortOrder}
              onChange={sortOrder =>
                dispatch(preferencesChanged({ sortOrder }))
              }
            />
          )}
        </Wrap>
      )}
      <Segments
        label="Show"
        options={[
          { value: 'all', label: `All · ${formatCount(count)}` },
          {
            value: 'attention',
            label: `Needs attention · ${formatCount(needing)}${reviewing ? ' so far' : ''}`,
          },
        ]}
        value={query.onlyNeedingAttention ? 'attention' : 'all'}
        onChange={shown =>
          change({ onlyNeedingAttention: shown === 'attention' })
        }
      />
      {query.onlyNeedingAttention && needing > 0 && (
        <Button
          variant="secondary"
          label="Go through them"
          onPress={() =>
            navigation.navigate('Review', {
              month: query.lastMonth,
              groupId: query.groupId,
            })
          }
        />
      )}
    </View>
  );
};
