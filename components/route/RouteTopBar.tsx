import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { colors, FIXED_SHAPE_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Job } from '@/types/models';

export function RouteTopBar({ job }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <LinearGradient
        colors={colors.headerGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.title}
      >
        <Icon name="navigate" size={16} />
        <AppText
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          style={styles.titleText}
        >
          {job.state === 'en_route' ? 'En route' : 'Route'} to {job.customerFirstName}
        </AppText>
      </LinearGradient>
      <IconButton
        icon="chatbubble-outline"
        label="Chat"
        badgeCount={job.unreadMessageCount}
        onPress={() => navigation.navigate('Chat', { jobId: job.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  title: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  titleText: { flexShrink: 1 },
});
