import type { SystemSettings } from '@/services/appServices';

type SettingsPage = 'app' | 'location';

export interface FakeSystemSettings extends SystemSettings {
  openedPages: SettingsPage[];
}

export function createFakeSystemSettings(onOpen?: () => void): FakeSystemSettings {
  const openedPages: SettingsPage[] = [];

  async function openPage(page: SettingsPage): Promise<void> {
    openedPages.push(page);
    onOpen?.();
  }

  return {
    openedPages,
    openAppSettings: () => openPage('app'),
    openLocationSettings: () => openPage('location'),
  };
}
