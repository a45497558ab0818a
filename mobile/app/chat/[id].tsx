export { ConversationScreen as default } from '../../src/screens/conversation/ConversationScreen';
