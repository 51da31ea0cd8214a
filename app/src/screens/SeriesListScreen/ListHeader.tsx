import React, { type PropsWithChildren } from 'react';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { TabHeader } from '../../components/TabHeader';
import { Wrap } from '../../components/Wrap';

export interface ListHeaderProps extends PropsWithChildren {
  importing: boolean;
  onImport: () => void;
  /** Absent where there is no search to open. */
  onSearch?: () => void;
}

export const ListHeader: React.FC<ListHeaderProps> = ({
  children,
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
    {children}
  </TabHeader>
);
