import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  colors,
  fontFamilies,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  textColors,
  tones,
} from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string | null;
  counterText?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  counterText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isShortWindow = useIsShortWindow();
  const hasFooter = Boolean(error || hint || counterText);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="label">
        {label}
      </AppText>
      <View>
        {/* The frame is drawn behind the input, so a change of border width moves no text. */}
        <View
          style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={isFocused ? 'primary' : 'secondary'} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={textColors.secondary}
          cursorColor={tones.primary.fill}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputWithIcon,
            inputProps.multiline && styles.multiline,
            inputProps.multiline && !isShortWindow && styles.tall,
          ]}
        />
      </View>
      {hasFooter && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <AppText variant="secondary" color="secondary">
                {hint}
              </AppText>
            )}
          </View>
          {counterText ? (
            <AppText variant="secondary" color="secondary">
              {counterText}
            </AppText>
          ) : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.xs },
  frame: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  focused: { borderWidth: 2, borderColor: tones.primary.fill },
  invalid: { borderWidth: 2, borderColor: tones.danger.text },
  icon: { position: 'absolute', top: 0, bottom: 0, start: spacing.lg, justifyContent: 'center' },
  input: {
    position: 'relative',
    minHeight: sizes.control,
    paddingStart: spacing.lg,
    paddingEnd: spacing.lg,
    color: textColors.default,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputWithIcon: { paddingStart: sizes.touchTarget },
  multiline: {
    maxHeight: 200,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    textAlignVertical: 'top',
  },
  tall: { minHeight: 128 },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
