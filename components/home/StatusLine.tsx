import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { FIXED_SHAPE_FONT_SCALE, fontFamilies, spacing, textColors } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';

// The toggle is pinned, so the growth of its text is limited to leave room for the offers.
const TEXT_PROPS = { variant: 'secondary', maxFontSizeMultiplier: FIXED_SHAPE_FONT_SCALE } as const;

interface StatusLineProps {
  children: ReactNode;
  isLoading?: boolean;
}

export function StatusLine({ children, isLoading = false }: StatusLineProps): ReactElement {
  return (
    <View style={styles.row}>
      {isLoading && <ActivityIndicator aria-hidden color={textColors.primary} />}
      <AppText {...TEXT_PROPS} color="label" align="center" style={styles.statusText}>
        {children}
      </AppText>
    </View>
  );
}

export function ReadyLine({ uploadedAtMs }: { uploadedAtMs: number }): ReactElement {
  const ageSeconds = Math.max(0, Math.floor((useNow(1000) - uploadedAtMs) / 1000));
  const ageText = ageSeconds < 60 ? `${ageSeconds} s` : `${Math.floor(ageSeconds / 60)} min`;

  return (
    <StatusLine>
      <AppText {...TEXT_PROPS} color="success" style={styles.readyText}>
        Ready for offers
      </AppText>
      {` · location sent ${ageText} ago`}
    </StatusLine>
  );
}

interface ProblemLineProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function ProblemLine({ message, actionLabel, onAction }: ProblemLineProps): ReactElement {
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <AppText {...TEXT_PROPS} color="warning" style={styles.problemText}>
        {message}
      </AppText>
      <Button isCompact variant="tinted" label={actionLabel} onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1, paddingBottom: spacing.xs },
  readyText: { fontFamily: fontFamilies.semiBold },
  problemText: { flex: 1, paddingLeft: spacing.sm, fontFamily: fontFamilies.medium },
});
