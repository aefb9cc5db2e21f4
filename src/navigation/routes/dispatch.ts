import { RequestDetailScreen } from '@/screens/Requests/RequestDetailScreen';
import { RequestFormScreen } from '@/screens/Requests/RequestFormScreen';

export const dispatchRoutes = {
  RequestDetail: { screen: RequestDetailScreen, linking: 'requests/:requestId' },
  RequestForm: { screen: RequestFormScreen, linking: 'projects/:projectId/new-request' },
};
