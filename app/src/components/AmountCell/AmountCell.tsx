import React, {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
  type RefObject,
} from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useSnackbar } from '../../hooks/useSnackbar';
import { formatExact } from '../../utils/formatNumber';
import { toTyped, typedValueSchema } from '../../utils/parseTyped';
import { AppText } from '../AppText';
import { Input } from '../Input';
import { isPaste, mayBeSeveralCells, mayBeSeveralFigures } from './pasting';
import { useStyles } from './styles';

export interface AmountCellHandle {
  /** Takes the keypad, with the value selected. */
  focus: () => void;
  /** Saves what is being typed, and tells whether it could. */
  save: () => boolean;
}

/** The cell of a screen that had the keypad last. */
export type ActiveCell = RefObject<AmountCellHandle | null>;

interface AmountCellProps {
  label: string;
  value: number | null;
  /** Null clears the month. Called only when the user has changed the value. */
  onSave: (value: number | null, pastedOver: boolean) => void;
  /** With the message for text that was not saved, or null once it is mended. */
  onError: (message: string | null) => void;
  onNext: () => void;
  /** Takes a paste that may be several cells, which then stays out of this one. */
  onPasteMany?: (text: string) => void;
  invalid: boolean;
  editable?: boolean;
  /** `focus()` does nothing on a phone until the screen has arrived. */
  autoFocus: boolean;
  activeCell: ActiveCell;
  ref?: Ref<AmountCellHandle>;
}

const NARROW = 132;
const WIDE = 210;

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
  onPasteMany,
  invalid,
  editable = true,
  autoFocus,
  activeCell,
  ref,
}) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  // Next and the blur that it causes arrive before the cell renders again.
  const unsaved = useRef<string>(null);
  // A sync may change `value` while the cell shows what is being typed.
  const valueBeforeTyping = useRef(value);
  const pasted = useRef(false);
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
      onSave(data, pasted.current && value !== null);
    }
    return true;
  };

  const latest = useRef({ save, text, label });
  useEffect(() => {
    latest.current = { save, text, label };
  });
  const [handle] = useState<AmountCellHandle>({
    focus: () => {
      input.current?.focus();
      // A phone drops a selection that arrives after a key, so this one does not
      // wait for the focus event. The browser has no such delay, nor the method.
      input.current?.setSelection?.(0, latest.current.text.length);
    },
    save: () => latest.current.save(),
  });
  useImperativeHandle(ref, () => handle, [handle]);
  useEffect(
    () => () => {
      handle.save();
      // The message under the cell leaves with it. It has been seen only if the
      // user has gone on to another cell.
      if (lastError.current && activeCell.current === handle) {
        showSnackbar(`${latest.current.label}: ${lastError.current}`);
      }
      unsaved.current = null;
    },
    [activeCell, handle, showSnackbar],
  );
  useAppStateChange(save, draft !== null);

  const handleChange = (typed: string) => {
    report(null);
    if (unsaved.current === null) {
      valueBeforeTyping.current = value;
    }
    pasted.current = isPaste(unsaved.current ?? text, typed);
    if (pasted.current && onPasteMany && mayBeSeveralCells(typed)) {
      hold(null);
      onPasteMany(typed);
    } else if (pasted.current && mayBeSeveralFigures(typed)) {
      onError('Paste one value at a time here, with no space in it.');
    } else {
      hold(typed);
    }
  };

  const grouped = value === null ? '' : formatExact(value);
  const width = grouped.length > 12 ? WIDE : NARROW;

  return (
    <View style={[styles.cell, { flexBasis: width * fontScale }]}>
      <Input
        ref={input}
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
        smartInsertDelete={false}
        onChangeText={handleChange}
        onSubmitEditing={() => save() && onNext()}
        onFocus={() => {
          activeCell.current = handle;
          setFocused(true);
        }}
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
