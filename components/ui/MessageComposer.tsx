import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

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
import { MAX_MESSAGE_LENGTH } from '@/utils/messageRows';
import { countCharacters } from '@/utils/text';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

const COUNTER_MIN_LENGTH = 1800;
const TOO_LONG_MESSAGE = `Too long to send. Use at most ${MAX_MESSAGE_LENGTH} characters.`;

interface MessageComposerProps {
  /** The accessible name and the placeholder. */
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  isSending?: boolean;
  errorMessage?: string | null;
}

export function MessageComposer({
  label,
  text,
  onChangeText,
  onSend,
  isSending,
  errorMessage,
}: MessageComposerProps): ReactElement {
  const length = countCharacters(text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  return (
    <View style={styles.composer}>
      <FieldError message={isTooLong ? TOO_LONG_MESSAGE : errorMessage} />
      {length >= COUNTER_MIN_LENGTH && (
        <AppText variant="caption" color={isTooLong ? 'danger' : 'secondary'} align="right">
          {`${length} / ${MAX_MESSAGE_LENGTH}`}
        </AppText>
      )}
      <View style={styles.row}>
        {/* No maxLength: it counts UTF-16 units and truncates pasted text without notice. */}
        <TextInput
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={onChangeText}
          multiline
          numberOfLines={text === '' ? 1 : undefined}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={textColors.secondary}
          cursorColor={tones.primary.fill}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon="send"
          label="Send"
          isLoading={isSending}
          disabled={length === 0 || isTooLong}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
    color: textColors.default,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 22,
    includeFontPadding: false,
  },
});
