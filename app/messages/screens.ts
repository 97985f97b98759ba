import type { ScreenRegistry } from '@/app/navigation/types';

import { ConversationFilesScreen } from './ConversationFilesScreen';
import { ConversationScreen } from './ConversationScreen';
import { ImagePreviewScreen } from './ImagePreviewScreen';
import { MessagesScreen } from './MessagesScreen';

export const messagesScreens = {
  Messages: MessagesScreen,
  Conversation: ConversationScreen,
  ConversationFiles: ConversationFilesScreen,
  ImagePreview: ImagePreviewScreen,
} satisfies Partial<ScreenRegistry>;
