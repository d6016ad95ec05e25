import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Walkdown',
  slug: 'walkdown',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
};

export default config;
