export { TabsLayout as default } from '../../src/screens/layout/TabsLayout';
