export { ListingScreen as default } from '../../../src/screens/listing/ListingScreen';
