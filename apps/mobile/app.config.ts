import type { ExpoConfig } from 'expo/config';
import { readBuildSettings } from './plugins/build-settings';

const { forBrowser, firebaseFiles, ...settings } = readBuildSettings(process.env);

const config: ExpoConfig = {
  name: 'Landslide Field Reporting',
  slug: 'landslide-field',
  version: '0.1.0',
  scheme: 'landslide-field',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  experiments: forBrowser ? { baseUrl: '/app' } : {},
  plugins: ['expo-router'],
  extra: { settings: { ...settings, crashReports: firebaseFiles !== null } },
};

export default config;
