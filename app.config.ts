import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Card Show Budget',
  slug: 'card-show-budget-tracker',
  scheme: 'cardshowbudget',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
