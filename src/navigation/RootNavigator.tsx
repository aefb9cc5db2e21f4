import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { SheetHost } from '@/components/shared/SheetHost';
import { useNotifications } from '@/hooks/useNotifications';
import { useRealtimeConnection } from '@/hooks/useRealtime';
import { useSession } from '@/hooks/useSession';

import { RoleTabs } from './RoleTabs';
import { authRoutes } from './routes/auth';
import { dispatchRoutes } from './routes/dispatch';
import { driverRoutes } from './routes/driver';
import { fleetRoutes } from './routes/fleets';
import { invoiceRoutes } from './routes/invoices';
import { mapRoutes } from './routes/map';
import { messageRoutes } from './routes/messages';
import { projectRoutes } from './routes/projects';
import { settingsRoutes } from './routes/settings';
import { ticketRoutes } from './routes/tickets';

const LINKING = { prefixes: ['loadstamp://'] };

const useIsSignedIn = () => useSession((state) => state.status === 'signedIn');
const useIsSignedOut = () => !useIsSignedIn();

function RootLayout({ children }: { children: ReactNode }) {
  useRealtimeConnection();
  useNotifications();
  return <SheetHost>{children}</SheetHost>;
}

const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screenOptions: { headerShown: false },
  // A link that arrives while signed out opens after sign-in.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs: RoleTabs,
        ...projectRoutes,
        ...fleetRoutes,
        ...dispatchRoutes,
        ...mapRoutes,
        ...ticketRoutes,
        ...driverRoutes,
        ...invoiceRoutes,
        ...messageRoutes,
        ...settingsRoutes,
      },
    },
    SignedOut: { if: useIsSignedOut, screens: authRoutes },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator() {
  return <Navigation linking={LINKING} />;
}
