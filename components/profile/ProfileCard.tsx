import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Worker } from '@/types/models';
import { formatRating } from '@/utils/ratings';
import { formatCount } from '@/utils/text';

interface ProfileCardProps {
  worker: Worker;
  onEditName: () => void;
}

export function ProfileCard({ worker, onEditName }: ProfileCardProps): ReactElement {
  const { name, email, ratingAvg, ratingCount } = worker;
  const isNarrow = useIsNarrowWindow();

  return (
    <Card style={styles.card}>
      {!isNarrow && <Avatar name={name} isLarge />}
      <View style={styles.details}>
        <AppText variant="heading" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="secondary" color="secondary">
          {email}
        </AppText>
        {ratingAvg === null ? (
          <AppText variant="secondary" color="secondary">
            No ratings yet
          </AppText>
        ) : (
          <View accessible style={styles.rating}>
            <Icon name="star" size={14} color="warning" />
            <AppText variant="label">{formatRating(ratingAvg)}</AppText>
            <AppText variant="secondary" color="secondary">
              {`· ${formatCount(ratingCount, 'rating')}`}
            </AppText>
          </View>
        )}
      </View>
      <IconButton variant="inset" icon="create-outline" label="Edit name" onPress={onEditName} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
