export { CrashScreen as ErrorBoundary } from '../src/screens/CrashScreen';
export { RootLayout as default } from '../src/screens/layout/RootLayout';
