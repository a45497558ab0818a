export { PhoneScreen as default } from '../../src/screens/settings/phone/PhoneScreen';
