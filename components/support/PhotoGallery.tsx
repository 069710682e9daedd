import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { ScreenModal } from '@/components/ui/ScreenModal';
import { colors, spacing } from '@/constants/theme';

import { PhotoRow } from './PhotoRow';
import { TicketPhoto } from './TicketPhoto';

interface PhotoViewerProps {
  title: string;
  path: string;
  onClose: () => void;
}

function PhotoViewer({ title, path, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <ScreenModal isVisible label={title} onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.surface, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.toolbar}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <TicketPhoto path={path} contentFit="contain" />
      </View>
    </ScreenModal>
  );
}

export function PhotoGallery({ paths }: { paths: string[] }): ReactElement {
  const [enlargedPath, setEnlargedPath] = useState<string | null>(null);

  return (
    <>
      <PhotoRow>
        {paths.map((path, index) => (
          <PressableScale
            key={path}
            aria-label={`Enlarge photo ${index + 1}`}
            onPress={() => setEnlargedPath(path)}
            style={styles.surface}
          >
            <TicketPhoto path={path} contentFit="cover" />
          </PressableScale>
        ))}
      </PhotoRow>
      {enlargedPath !== null && (
        <PhotoViewer
          title={`Photo ${paths.indexOf(enlargedPath) + 1} of ${paths.length}`}
          path={enlargedPath}
          onClose={() => setEnlargedPath(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: colors.page },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
