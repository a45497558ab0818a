export { BoostScreen as default } from '../../../src/screens/boost/BoostScreen';
