import { compact } from 'es-toolkit';
import React from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Term } from '../../series/group/tree';
import { signOf, soleSignOf, type Sign } from '../../series/many/batch';
import { selectMemberNamer } from '../../store/selectors/groups';
import { formatNames } from '../../utils/formatNames';
import { Field } from '../Field/Field';
import { RadioRow } from '../RadioRow/RadioRow';

interface SignChoiceProps {
  members: readonly Term[];
  value: Sign | null;
  onChange: (sign: Sign) => void;
}

const SIGNS = [
  { sign: 1, title: 'What is added' },
  { sign: -1, title: 'What is subtracted' },
] as const;

const LABEL = 'Which part changes?';

/** Asks only where some members are added and others subtracted. */
export const SignChoice: React.FC<SignChoiceProps> = ({
  members,
  value,
  onChange,
}) => {
  const named = useAppSelector(selectMemberNamer);
  const namesOn = (sign: Sign) =>
    compact(
      members
        .filter(member => signOf(member) === sign)
        .map(({ memberId }) => named(memberId)?.name),
    );

  return soleSignOf(members) ? null : (
    <Field label={LABEL}>
      <View role="radiogroup" aria-label={LABEL}>
        {SIGNS.map(({ sign, title }) => (
          <RadioRow
            key={sign}
            title={title}
            caption={formatNames(namesOn(sign))}
            ticked={sign === value}
            onPress={() => onChange(sign)}
          />
        ))}
      </View>
    </Field>
  );
};
