import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../../mobile/app.config';

const ICON_PATH = '../../mobile/assets/icon.png';

// Config plugins and permission texts only shape native builds, which are made from mobile/.
const config: ExpoConfig = {
  ...appConfig,
  icon: ICON_PATH,
  android: { package: appConfig.android?.package },
  web: { ...appConfig.web, favicon: ICON_PATH },
  locales: undefined,
  plugins: [],
};

export default config;
