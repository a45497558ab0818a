export { SellerScreen as default } from '../../src/screens/seller/SellerScreen';
