export { DataScreen as default } from '../../src/screens/data/DataScreen';
