export { EditScreen as default } from '../../../src/screens/publish/EditScreen';
