import { registerSocketAuthentication } from '../../realtime/authentication';
import type { ServerModule } from '../../serverModule';
import { registerBlockRoutes } from './blockRoutes';
import { registerConversationRoutes } from './conversationRoutes';
import { registerMessageRoutes } from './messageRoutes';
import { registerChatEvents } from './socketEvents';

export const chatModule: ServerModule = {
  registerRoutes(server, context) {
    registerConversationRoutes(server, context);
    registerMessageRoutes(server, context);
    registerBlockRoutes(server, context);
    registerSocketAuthentication(server, context);
    registerChatEvents(context);
  },
};
