export { RootLayout as default } from '../src/screens/layout/RootLayout';
