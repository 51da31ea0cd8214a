import React from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Field } from '../Field';
import { Input, type InputProps } from '../Input';
import { useStyles } from './styles';

interface TextFieldProps<
  Values extends FieldValues,
  Parsed,
> extends InputProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
  warning?: string;
}

/** A form's text input. */
export const TextField = <Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  warning,
  ...inputProps
}: TextFieldProps<Values, Parsed>): React.ReactNode => {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      label={inputProps.label}
      hint={hint}
      warning={warning}
      error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
        style={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
    </Field>
  );
};
