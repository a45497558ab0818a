export { BusinessProfileScreen as default } from '../../src/screens/businessProfile/BusinessProfileScreen';
