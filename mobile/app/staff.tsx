export { ModerationScreen as default } from '../src/screens/moderation/ModerationScreen';
