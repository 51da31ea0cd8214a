import type { Technique } from '@monthcast/domain';
import React, { useState } from 'react';
import { TECHNIQUE_HINTS, TECHNIQUE_OPTIONS } from '../../config/labels';
import { useLayer } from '../../hooks/useLayer';
import { useTask } from '../../hooks/useTask';
import { Button } from '../Button';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { Select } from '../Select';
import { Sheet } from '../Sheet';

interface TechniqueSheetProps {
  title: string;
  initial: Technique;
  /** The series differ, so saving `initial` is a change too. */
  mixed?: boolean;
  onSave: (technique: Technique) => void;
}

export const TechniqueSheet: React.FC<TechniqueSheetProps> = ({
  title,
  initial,
  mixed = false,
  onSave,
}) => {
  const { close } = useLayer();
  const [technique, setTechnique] = useState(initial);
  const { run, error } = useTask();
  const save = () =>
    run(() => {
      if (mixed || technique !== initial) {
        onSave(technique);
      }
      close();
    });
  return (
    <Sheet title={title} footer={<Button label="Save" onPress={save} />}>
      <Field label="Technique" hint={TECHNIQUE_HINTS[technique]}>
        <Select
          label="Technique"
          options={TECHNIQUE_OPTIONS}
          value={technique}
          onChange={setTechnique}
        />
      </Field>
      <Notice kind="error" message={error} />
    </Sheet>
  );
};
