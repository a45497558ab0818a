export { SharedLinkScreen as default } from '../../src/screens/listing/SharedLinkScreen';
