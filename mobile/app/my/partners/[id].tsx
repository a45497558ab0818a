export { PartnerRequestScreen as default } from '../../../src/screens/partners/PartnerRequestScreen';
