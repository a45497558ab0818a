export { NewBannerScreen as default } from '../../src/screens/newBanner/NewBannerScreen';
