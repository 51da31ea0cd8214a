import React from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import {
  selectHiddenMatchCount,
  type ListQuery,
} from '../../store/selectors/seriesList';
import { countOf } from '../../utils/formatNumber';
import { useStyles } from './styles';

interface FilterStatusProps {
  query: ListQuery;
  /** Series and groups. */
  listedCount: number;
  onShowAll: () => void;
}

const NOT_FOUND = {
  icon: 'magnifying-glass',
  title: 'No series found',
  hint: 'Try another part of its name or unit.',
} as const;

const NOT_IN_GROUP = {
  ...NOT_FOUND,
  hint: 'Only one group is being searched. Choose All series to search the rest.',
} as const;

const EMPTY_GROUP = {
  icon: 'layer-group',
  title: 'This group has no series',
  hint: 'Choose All series to see the rest.',
} as const;

const CHECKING = {
  icon: 'clock',
  title: 'Still checking',
  hint: 'Series that need attention appear here as they are found.',
} as const;

const ALL_CLEAR = {
  icon: 'check',
  title: 'Nothing needs attention',
  hint: 'Every series here is on course, off by too little to matter, or reviewed.',
} as const;

/** Says what the filter hides from a search, or why the list is empty. */
export const FilterStatus: React.FC<FilterStatusProps> = ({
  query,
  listedCount,
  onShowAll,
}) => {
  const styles = useStyles();
  const reviewing = useScreenSelector(state => state.reviewing);
  const hiddenCount = useScreenSelector(state =>
    selectHiddenMatchCount(state, query),
  );
  if (hiddenCount === 0 && listedCount > 0) {
    return null;
  }
  const checked = reviewing ? CHECKING : ALL_CLEAR;
  const unsearched = query.onlyNeedingAttention ? checked : EMPTY_GROUP;
  const notFound = query.groupId ? NOT_IN_GROUP : NOT_FOUND;
  return (
    <View style={styles.aboveRows}>
      {hiddenCount > 0 ? (
        <Notice
          message={`The Needs attention filter hides ${countOf(hiddenCount, 'match', 'matches')}.`}>
          <Pill label="Show all matches" onPress={onShowAll} />
        </Notice>
      ) : (
        <EmptyState {...(query.search.trim() ? notFound : unsearched)} />
      )}
    </View>
  );
};
