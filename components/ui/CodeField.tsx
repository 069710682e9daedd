import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, FIXED_SHAPE_FONT_SCALE, radii, sizes, spacing, tones } from '@/constants/theme';
import { extractDigits } from '@/utils/digits';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

const MAX_FULL_SIZE_CELL_COUNT = 4;

interface CodeFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'editable' | 'onSubmitEditing'
> {
  /** The accessible name. */
  label: string;
  length: number;
  value: string;
  /** Receives at most `length` ASCII digits. */
  onChangeText: (code: string) => void;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function CodeField({
  label,
  length,
  value,
  onChangeText,
  error,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isDense = length > MAX_FULL_SIZE_CELL_COUNT;
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : undefined;

  function handleChangeText(text: string): void {
    const digits = extractDigits(text);
    // A complete code pasted after existing digits replaces them.
    const isCodeAppended = digits.startsWith(value) && digits.length === value.length + length;
    const code = isCodeAppended ? digits.slice(value.length) : digits.slice(0, length);
    if (code !== value) onChangeText(code);
  }

  return (
    <View style={styles.field}>
      <View style={styles.control}>
        <View aria-hidden style={[styles.cells, isDense && styles.denseCells]}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isDense && styles.denseCell,
                index === activeIndex && styles.activeCell,
                Boolean(error) && styles.invalidCell,
              ]}
            >
              <AppText
                variant={isDense ? 'title' : 'display'}
                maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
              >
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        {/* No maxLength: it would truncate pasted text before its separators are removed. */}
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType="number-pad"
          keyboardAppearance="dark"
          autoComplete="one-time-code"
          submitBehavior="submit"
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.md },
  control: { alignSelf: 'stretch' },
  cells: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  denseCells: { gap: spacing.sm },
  cell: {
    flex: 1,
    maxWidth: sizes.codeCellWidth,
    height: sizes.codeCellHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  denseCell: { height: sizes.row, borderRadius: radii.input },
  activeCell: { borderWidth: 2, borderColor: tones.primary.fill },
  invalidCell: { borderColor: tones.danger.text },
  input: {
    ...StyleSheet.absoluteFill,
    // iOS delivers no touches, and so no paste menu, to a view with an opacity below 0.01.
    opacity: 0.02,
    color: 'transparent',
    // With text this narrow, any tap puts the caret after the last digit.
    fontSize: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
