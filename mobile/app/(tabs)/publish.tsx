export { PublishScreen as default } from '../../src/screens/publish/PublishScreen';
