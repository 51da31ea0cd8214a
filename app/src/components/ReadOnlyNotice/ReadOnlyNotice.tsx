import React from 'react';
import { useRights } from '../../hooks/useRights';
import { whyReadOnly } from '../../series/rights';
import type { SeriesProps } from '../../types/navigation';
import { Notice } from '../Notice';

export const ReadOnlyNotice: React.FC<SeriesProps> = ({ doc }) => (
  <Notice message={whyReadOnly(doc, useRights(doc).accountId)} />
);
