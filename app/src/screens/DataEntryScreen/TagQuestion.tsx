import type { SeriesEvent } from '@monthcast/domain';
import React from 'react';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { useEdit } from '../../hooks/useEdit';
import { changeEvent } from '../../series/edits';

interface TagQuestionProps {
  event: SeriesEvent;
  onAnswer: () => void;
}

/** A tag may only have explained the value that has just been corrected. */
export const TagQuestion: React.FC<TagQuestionProps> = ({
  event,
  onAnswer,
}) => {
  const edit = useEdit(event.seriesId);
  const remove = () => {
    edit(changeEvent(event.id, { deleted: true }), { message: 'Tag removed' });
    onAnswer();
  };
  return (
    <Notice
      message={`The value has changed. Is this month still a ${event.kind === 'special' ? 'special event' : 'promotion'}?`}>
      <Pill label="Remove tag" onPress={remove} />
      <Pill label="Keep tag" onPress={onAnswer} />
    </Notice>
  );
};
