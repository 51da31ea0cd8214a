import React, { useEffect, useRef, useState, type Ref } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useSnackbar } from '../../hooks/useSnackbar';
import { formatExact } from '../../utils/formatNumber';
import { toTyped, typedValueSchema } from '../../utils/parseTyped';
import { AppText } from '../AppText';
import { Input } from '../Input';
import { useStyles } from './styles';

interface AmountCellProps {
  label: string;
  value: number | null;
  /** Null clears the month. Called only when the user has changed the value. */
  onSave: (value: number | null) => void;
  /** With the message for text that was not saved, or null once it is mended. */
  onError: (message: string | null) => void;
  onNext: () => void;
  /** Takes a paste of several figures, which then stays out of the cell. */
  onPasteMany?: (text: string) => void;
  invalid: boolean;
  editable?: boolean;
  /** `focus()` does nothing on a phone until the screen has arrived. */
  autoFocus: boolean;
  ref?: Ref<TextInput>;
}

const NARROW = 132;
const WIDE = 210;

const SEVERAL_FIGURES = /\d[^\d\s]*[ \t\r\n]\D*\d/;

/**
 * A month's value. What is typed is saved on Next, on blur, and on leaving the
 * screen or the app. Text that is no value leaves the old one as it was.
 */
export const AmountCell: React.FC<AmountCellProps> = ({
  label,
  value,
  onSave,
  onError,
  onNext,
  onPasteMany = () => onError('Paste one value at a time here.'),
  invalid,
  editable = true,
  autoFocus,
  ref,
}) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [draft, setDraft] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  // Next and the blur that it causes arrive before the cell renders again.
  const unsaved = useRef<string>(null);
  // A sync may change `value` while the cell shows what is being typed.
  const valueBeforeTyping = useRef(value);
  const lastError = useRef<string>(null);
  const showSnackbar = useSnackbar();
  const text = draft ?? toTyped(value);

  const hold = (typed: string | null) => {
    unsaved.current = typed;
    setDraft(typed);
  };

  const report = (message: string | null) => {
    lastError.current = message;
    onError(message);
  };

  const save = (): boolean => {
    if (unsaved.current === null) {
      return true;
    }
    const { data, error } = typedValueSchema.safeParse(unsaved.current);
    if (error) {
      report(
        `“${unsaved.current.slice(0, 24)}” isn’t saved. ${error.issues[0].message}`,
      );
      return false;
    }
    hold(null);
    if (data !== valueBeforeTyping.current && data !== value) {
      onSave(data);
    }
    return true;
  };

  const latestSave = useRef(save);
  useEffect(() => {
    latestSave.current = save;
  });
  useEffect(
    () => () => {
      latestSave.current();
      // The message under the cell leaves with it.
      if (lastError.current) {
        showSnackbar(lastError.current);
      }
    },
    [showSnackbar],
  );
  useAppStateChange(save, draft !== null);

  const handleChange = (typed: string) => {
    report(null);
    if (unsaved.current === null) {
      valueBeforeTyping.current = value;
    }
    const keystroke =
      typed.replace(' ', '') === text ||
      typed.slice(0, -1) === text ||
      SEVERAL_FIGURES.test(text);
    if (SEVERAL_FIGURES.test(typed) && !keystroke) {
      hold(null);
      onPasteMany(typed);
    } else {
      hold(typed);
    }
  };

  const grouped = value === null ? '' : formatExact(value);
  const width = grouped.length > 12 ? WIDE : NARROW;

  return (
    <View style={[styles.cell, { flexBasis: width * fontScale }]}>
      <Input
        ref={ref}
        label={label}
        value={text}
        placeholder="No data"
        editable={editable}
        autoFocus={autoFocus}
        invalid={invalid && draft !== null}
        keyboardType="decimal-pad"
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        selectAllOnFocus
        autoComplete="off"
        onChangeText={handleChange}
        onSubmitEditing={() => save() && onNext()}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          save();
          hold(null);
          setFocused(false);
        }}
        style={[styles.input, text !== '' && styles.filled]}
      />
      {/* Digits are grouped only at rest: deleting from 1,234 would leave 1,23. */}
      {!focused && draft === null && grouped !== text && (
        <View aria-hidden style={styles.cover}>
          <AppText
            variant="value"
            align="right"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {grouped}
          </AppText>
        </View>
      )}
    </View>
  );
};
