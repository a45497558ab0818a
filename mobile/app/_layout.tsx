export { CrashScreen as ErrorBoundary } from '../src/screens/CrashScreen';
export { RootLayout as default } from '../src/screens/layout/RootLayout';
export { ROUTER_SETTINGS as unstable_settings } from '../src/screens/layout/routerSettings';
