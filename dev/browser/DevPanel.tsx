import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';

import { DevButton } from '../fakes/DevButton';
import type { BrowserFakes } from './browserFakes';
import { DevSection } from './DevSection';
import { LocationControls } from './LocationControls';
import { NotificationControls } from './NotificationControls';

const useIsPanelOpen = create<boolean>(() => false);

export function openDevPanel(): void {
  useIsPanelOpen.setState(true);
}

function closeDevPanel(): void {
  useIsPanelOpen.setState(false);
  // The panel stands in for the system settings, so closing it is a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

export function DevPanel({ apiUrl, fakes }: { apiUrl: string; fakes: BrowserFakes }): ReactElement {
  const isOpen = useIsPanelOpen();

  if (!isOpen) {
    return (
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Open dev panel"
        onPress={openDevPanel}
        style={styles.tab}
      >
        <AppText variant="caption" color="label" style={styles.tabLabel}>
          DEV
        </AppText>
      </Pressable>
    );
  }

  return (
    <View style={styles.overlay}>
      <Pressable focusable={false} onPress={closeDevPanel} style={StyleSheet.absoluteFill} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <View style={styles.header}>
          <AppText variant="heading">Simulated phone</AppText>
          <DevButton label="Close" onPress={closeDevPanel} />
        </View>
        <LocationControls apiUrl={apiUrl} location={fakes.location} onMove={closeDevPanel} />
        <NotificationControls notifications={fakes.notifications} onTap={closeDevPanel} />
        <DevSection
          title="No signal"
          detail="Choose Offline in the Network tab of the browser’s developer tools."
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screens' gutter, so it covers no control.
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: spacing.lg,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.badge,
    borderBottomLeftRadius: radii.badge,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  tabLabel: { width: 48, fontSize: 10, textAlign: 'center', transform: [{ rotate: '-90deg' }] },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  panel: { width: 290, backgroundColor: colors.card },
  panelContent: { gap: spacing.gutter, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
