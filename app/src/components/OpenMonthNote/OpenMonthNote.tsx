import React from 'react';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { Wrap } from '../Wrap';

interface OpenMonthNoteProps {
  text: string;
  /** Without it the note has no button. */
  onAccept?: () => void;
}

/** Under a past month's cell: a figure that was entered before the month ended. */
export const OpenMonthNote: React.FC<OpenMonthNoteProps> = ({
  text,
  onAccept,
}) => (
  <Wrap spread>
    <AppText variant="caption" tone="muted">
      {text}
    </AppText>
    {onAccept && (
      <Pill on="card" label="That’s the whole month" onPress={onAccept} />
    )}
  </Wrap>
);
