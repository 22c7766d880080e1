import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useIsDense } from './dense';
import FieldFrame from './FieldFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const KINDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  secret: VERBATIM,
  phone: { inputMode: 'tel' },
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
};

/** `kind` picks the keypad. `trailing` goes at the end of the box; other props go to the input. */
export default function TextField({
  label,
  note,
  icon,
  error,
  hint,
  kind,
  trailing,
  onChange,
  onFocus,
  onBlur,
  ...input
}) {
  const [isFocused, setIsFocused] = useState(false);
  const isDense = useIsDense();
  return (
    <FieldFrame
      label={label}
      note={note}
      icon={icon}
      error={error}
      hint={hint}
      isFocused={isFocused}
    >
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        cursorColor={colors.amber}
        // iOS brings a field out from under the keyboard only if it doesn't scroll by itself.
        scrollEnabled={false}
        onChangeText={onChange}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, input.multiline && [styles.multiline, !isDense && styles.tall]]}
        {...KINDS[kind]}
        {...input}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingRight: space.medium,
    color: colors.text,
    fontSize: type.body.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 88 },
  multiline: { paddingVertical: space.medium, textAlignVertical: 'top' },
});
