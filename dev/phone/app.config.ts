import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../../mobile/app.config';

const ICON_PATH = '../../mobile/assets/icon.png';

// Config plugins only shape native builds, which are made from mobile/.
const config: ExpoConfig = {
  ...appConfig,
  icon: ICON_PATH,
  android: { package: appConfig.android?.package },
  web: { ...appConfig.web, favicon: ICON_PATH },
  plugins: [],
};

export default config;
