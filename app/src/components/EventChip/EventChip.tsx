import type { EventKind } from '@monthcast/domain';
import React from 'react';
import { Chip } from '../Chip';

interface EventChipProps {
  kind: EventKind;
}

export const EventChip: React.FC<EventChipProps> = ({ kind }) =>
  kind === 'special' ? (
    <Chip label="Event" accent="cyan" />
  ) : (
    <Chip label="Promo" accent="amber" />
  );
