import type { SeriesEvent } from '@monthcast/domain';
import React, { useState } from 'react';
import { useEdit } from '../../hooks/useEdit';
import { changeEvent } from '../../series/edits';
import { Notice } from '../Notice/Notice';
import { Pill } from '../Pill/Pill';

interface TagQuestionProps {
  event: SeriesEvent;
  /** Of the event's month. */
  value: number | null;
}

/** A tag may only have explained a value that has since been corrected. */
export const TagQuestion: React.FC<TagQuestionProps> = ({ event, value }) => {
  const edit = useEdit(event.seriesId);
  const [taggedValue, setTaggedValue] = useState(value);

  return taggedValue === null || taggedValue === value ? null : (
    <Notice
      message={`The value has changed. Is this month still a ${event.kind === 'special' ? 'special event' : 'promotion'}?`}>
      <Pill
        label="Remove tag"
        onPress={() =>
          edit(changeEvent(event.id, { deleted: true }), {
            message: 'Tag removed',
          })
        }
      />
      <Pill label="Keep tag" onPress={() => setTaggedValue(value)} />
    </Notice>
  );
};
