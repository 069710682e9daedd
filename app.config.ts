import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fieldhop',
  slug: 'fieldhop',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
};

export default config;
