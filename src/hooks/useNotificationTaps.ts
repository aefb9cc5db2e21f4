import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { NotificationSubject } from '@/services/push/types';

import { useRuntime } from './useRuntime';
import { useHasRole, useSession } from './useSession';

function getDriverTab({ type }: NotificationSubject, isDriver: boolean) {
  if (type === 'broadcast') return 'DriverMessages';
  // A driver cannot read a request, and sees its effect on their assignments.
  if (type === 'assignment' || (type === 'request' && isDriver)) return 'DriverHome';
  return null;
}

/** Opens the subject of a tapped notification, once the user is signed in. */
export function useNotificationTaps(): void {
  const { services, session } = useRuntime();
  const navigation = useNavigation();
  const isSignedIn = useSession((state) => state.status === 'signedIn');
  const isDriverMode = useSession((state) => state.isDriverMode);
  const isDriver = useHasRole('driver');
  // Held as state, so that a tap that launched the app opens after the navigator has mounted.
  const [subject, setSubject] = useState<NotificationSubject | null>(null);
  const openedSubject = useRef(subject);

  useEffect(() => services.push.onNotificationTap(setSubject), [services]);

  useEffect(() => {
    if (!subject || subject === openedSubject.current || !isSignedIn) return;
    const driverTab = getDriverTab(subject, isDriver);
    // A dispatcher who drives has the driver tabs only in driver mode.
    if (driverTab && !isDriverMode) return void session.setDriverMode(true);
    openedSubject.current = subject;

    const { type, id } = subject;
    if (driverTab) navigation.navigate('Tabs', { screen: driverTab }, { pop: true });
    else if (type === 'request') navigation.navigate('RequestDetail', { requestId: id });
    else if (type === 'ticket') navigation.navigate('TicketDetail', { ticketId: id });
    else if (type === 'invoice') navigation.navigate('InvoiceDetail', { invoiceId: id });
    else if (type === 'fleet_link') navigation.navigate('FleetDetail', { fleetLinkId: id });
  }, [subject, isSignedIn, isDriver, isDriverMode, navigation, session]);
}
