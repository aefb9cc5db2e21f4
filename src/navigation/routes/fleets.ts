import { FleetDetailScreen } from '@/screens/Fleets/FleetDetailScreen';

export const fleetRoutes = {
  FleetDetail: { screen: FleetDetailScreen, linking: 'fleets/:fleetLinkId' },
};
