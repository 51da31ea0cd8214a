import React from 'react';
import { canEdit } from '../../series/rights';
import type { SeriesProps } from '../../types/navigation';
import { Notice } from '../Notice';

export const ReadOnlyNotice: React.FC<SeriesProps> = ({ doc }) =>
  canEdit(doc) ? null : (
    <Notice message="This copy is read-only, as last synced. To edit it, join again with a new code from its owner." />
  );
