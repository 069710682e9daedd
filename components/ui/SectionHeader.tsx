import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  trailingText?: string;
  isLarge?: boolean;
}

export function SectionHeader({
  title,
  trailingText,
  isLarge = false,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, !isLarge && styles.small]}>
      <AppText
        role="heading"
        variant={isLarge ? 'heading' : 'label'}
        color={isLarge ? 'default' : 'label'}
      >
        {title}
      </AppText>
      {trailingText ? (
        <AppText variant="secondary" color="secondary">
          {trailingText}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // Offsets the gap of Screen, so that the title is closer to its own section than to the previous.
  small: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
