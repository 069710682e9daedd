import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon && <IconTile icon={icon} tone={tone} size="hero" />}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button isCompact variant="outline" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  text: { maxWidth: 280, gap: spacing.xs },
  action: { minWidth: 160, marginTop: spacing.xs },
});
