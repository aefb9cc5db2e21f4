import { LiveMapScreen } from '@/screens/LiveMap/LiveMapScreen';

export const mapRoutes = {
  LiveMap: { screen: LiveMapScreen, linking: 'projects/:projectId/map' },
};
