import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { Row } from '@/components/shared/Layout';
import { Sheet } from '@/components/shared/Sheet';
import { useSession } from '@/hooks/useSession';
import type { LocationIssue } from '@/services/location/types';

import type { DevPlatform } from '../devPlatform';
import { connectionSwitch } from './connectionSwitch';
import { TestLogins } from './TestLogins';
import { TruckControls } from './TruckControls';

const LOCATION_STATES: { label: string; issue: LocationIssue | null }[] = [
  { label: 'Granted', issue: null },
  { label: 'Foreground only', issue: 'background_denied' },
  { label: 'Approximate', issue: 'approximate' },
  { label: 'Denied', issue: 'denied' },
  { label: 'Turned off', issue: 'turned_off' },
];

export function ControlsSheet({
  platform,
  onClose,
}: {
  platform: DevPlatform;
  onClose: () => void;
}) {
  const { truck, locationIssue } = platform;
  const isDriverMode = useSession((state) => state.isDriverMode);
  const isCut = useStore(connectionSwitch, (state) => state.isCut);

  return (
    <Sheet title="Dev controls" onClose={onClose}>
      <AppText variant="label">Sign in as</AppText>
      <TestLogins onSignIn={onClose} />
      {isDriverMode && (
        <>
          <AppText variant="label">Truck</AppText>
          <TruckControls truck={truck} onMove={onClose} />
        </>
      )}
      {isDriverMode && locationIssue && (
        <>
          <AppText variant="label">Location permission</AppText>
          <Row wrap>
            {LOCATION_STATES.map(({ label, issue }) => (
              <Chip
                key={label}
                isOnSurface
                label={label}
                isSelected={issue === locationIssue.get()}
                onPress={() => {
                  locationIssue.set(issue);
                  onClose();
                }}
              />
            ))}
          </Row>
        </>
      )}
      <Button
        variant={isCut ? 'primary' : 'dangerTinted'}
        label={isCut ? 'Restore the connection' : 'Cut the connection'}
        onPress={() => {
          connectionSwitch.setState({ isCut: !isCut });
          onClose();
        }}
      />
    </Sheet>
  );
}
