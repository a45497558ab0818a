export { PushSettingsScreen as default } from '../../src/screens/settings/PushSettingsScreen';
