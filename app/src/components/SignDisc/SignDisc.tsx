import React from 'react';
import { IconDisc } from '../IconDisc/IconDisc';

interface SignDiscProps {
  factor: number;
}

/** Whether a group's member is added or subtracted. */
export const SignDisc: React.FC<SignDiscProps> = ({ factor }) =>
  factor < 0 ? (
    <IconDisc icon="minus" accent="red" />
  ) : (
    <IconDisc icon="plus" accent="green" />
  );
