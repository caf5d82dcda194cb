import path from 'node:path';

import { config as loadEnvironmentFile } from 'dotenv';
import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json';

loadEnvironmentFile({ path: path.resolve(__dirname, '../.env'), quiet: true });

const { name, slug, scheme, version } = appJson.expo;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  ios: { supportsTablet: true },
  extra: { apiPort: process.env.PORT ?? '4000' },
};

export default config;
