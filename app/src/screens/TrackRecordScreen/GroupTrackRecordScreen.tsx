import React from 'react';
import { InnerHeader } from '../../components/InnerHeader/InnerHeader';
import { Screen } from '../../components/Screen/Screen';
import { ScrollArea } from '../../components/ScrollArea/ScrollArea';
import { Section } from '../../components/Section';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { selectWeightedDocs } from '../../store/selectors/groups';
import { accentOfSeries } from '../../styles/theme';
import type { GroupProps } from '../../types/navigation';
import { SavedRecordCards } from './SavedRecordCards';

export const GroupTrackRecordScreen: React.FC<GroupProps> = ({ group }) => {
  const members = useScreenSelector(state =>
    selectWeightedDocs(state, group.id),
  );
  return (
    <Screen>
      <InnerHeader
        title="Track record"
        subtitle={group.name}
        accent={accentOfSeries(group.id)}
      />
      <ScrollArea>
        <Section title="What was forecast">
          <SavedRecordCards members={members} unit={group.unit} />
        </Section>
      </ScrollArea>
    </Screen>
  );
};
