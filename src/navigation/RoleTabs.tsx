import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useHasRole, useSession } from '@/hooks/useSession';
import { DriverHomeScreen } from '@/screens/DriverHome/DriverHomeScreen';
import { DriverTicketsScreen } from '@/screens/DriverTickets/DriverTicketsScreen';
import { FleetsScreen } from '@/screens/Fleets/FleetsScreen';
import { InvoicesScreen } from '@/screens/Invoices/InvoicesScreen';
import { FleetMapScreen } from '@/screens/LiveMap/FleetMapScreen';
import { DriverMessagesScreen } from '@/screens/Messages/DriverMessagesScreen';
import { OwnFleetScreen } from '@/screens/OwnFleet/OwnFleetScreen';
import { IncomingRequestsScreen } from '@/screens/Requests/IncomingRequestsScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { FleetTicketsScreen } from '@/screens/Tickets/FleetTicketsScreen';

import { ProjectsStack } from './ProjectsStack';
import { TabBar } from './TabBar';

const useIsContractor = () => useHasRole('manager', 'superintendent');
const useIsManager = () => useHasRole('manager');
const useIsDriving = () => useSession((state) => state.isDriverMode);
const useIsDispatching = () =>
  useSession((state) => state.user?.role === 'dispatcher' && !state.isDriverMode);

export const RoleTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    ProjectsTab: {
      screen: ProjectsStack,
      if: useIsContractor,
      linking: { initialRouteName: 'Projects' },
    },
    Fleets: { screen: FleetsScreen, if: useIsContractor, linking: 'fleets' },
    Invoices: { screen: InvoicesScreen, if: useIsManager, linking: 'invoices' },

    IncomingRequests: { screen: IncomingRequestsScreen, if: useIsDispatching, linking: 'requests' },
    FleetMap: { screen: FleetMapScreen, if: useIsDispatching, linking: 'fleet/map' },
    OwnFleet: { screen: OwnFleetScreen, if: useIsDispatching, linking: 'fleet' },
    FleetTickets: { screen: FleetTicketsScreen, if: useIsDispatching, linking: 'fleet/tickets' },

    DriverHome: { screen: DriverHomeScreen, if: useIsDriving, linking: 'driver' },
    DriverTickets: { screen: DriverTicketsScreen, if: useIsDriving, linking: 'driver/tickets' },
    DriverMessages: { screen: DriverMessagesScreen, if: useIsDriving, linking: 'driver/messages' },

    Settings: { screen: SettingsScreen, linking: 'settings' },
  },
});
