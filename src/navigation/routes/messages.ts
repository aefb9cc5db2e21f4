import { MessageComposerScreen } from '@/screens/Messages/MessageComposerScreen';

export const messageRoutes = {
  MessageComposer: { screen: MessageComposerScreen, linking: 'projects/:projectId/new-message' },
};
