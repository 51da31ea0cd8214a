import React from 'react';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { TabHeader } from '../../components/TabHeader';
import { Wrap } from '../../components/Wrap';
import type { SeriesDoc } from '../../types/seriesDoc';
import { Headline } from './Headline';

interface ListHeaderProps {
  /** The series to lead with. */
  doc: SeriesDoc | undefined;
  importing: boolean;
  onImport: () => void;
  /** Absent where there is no search to open. */
  onSearch?: () => void;
}

/** Shows one series' year, since a total across units would mean nothing. */
export const ListHeader: React.FC<ListHeaderProps> = ({
  doc,
  importing,
  onImport,
  onSearch,
}) => (
  <TabHeader
    title="Series"
    aside={
      <Wrap>
        <Pill
          label="Import"
          icon="file-import"
          disabled={importing}
          onPress={onImport}
        />
        {onSearch && (
          <IconButton
            icon="magnifying-glass"
            label="Search and sort"
            on="header"
            onPress={onSearch}
          />
        )}
      </Wrap>
    }>
    {doc && <Headline doc={doc} />}
  </TabHeader>
);
