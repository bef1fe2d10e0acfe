import { useUnreadConversations } from '../../api/chat';
import { lazyScreen } from '../lazyScreen';
import { tabbed, titled } from '../options';

export const messagesTab = {
  screen: lazyScreen(() => import('./MessagesScreen')),
  linking: 'messages',
  options: tabbed('chat.title', 'chatbubbles', {
    useCount: useUnreadConversations,
    spoken: 'chat.unreadChats',
  }),
};

export const chatScreens = {
  Conversation: {
    screen: lazyScreen(() => import('./ConversationScreen')),
    linking: 'messages/:id',
    options: titled('chat.title'),
  },
  ConversationAbout: {
    screen: lazyScreen(() => import('./ConversationAboutScreen')),
    linking: 'messages/:contextType/:contextId',
    options: titled('chat.title'),
  },
};
