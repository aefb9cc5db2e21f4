import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Layout';
import type { Coordinates } from '@/domain/coordinates';
import { useRuntime } from '@/hooks/useRuntime';

import type { DevPlatform } from '../devPlatform';
import { postDevRoute } from './devApi';

const STEP_INTERVAL_MS = 1000;

// A drive continues after its sheet closes.
let driveTimer: ReturnType<typeof setInterval> | undefined;

function followPoints(truck: DevPlatform['truck'], points: Coordinates[]): void {
  clearInterval(driveTimer);
  const moveToNextPoint = () => {
    const point = points.shift();
    if (point) truck.setPosition(point);
    else clearInterval(driveTimer);
  };
  driveTimer = setInterval(moveToNextPoint, STEP_INTERVAL_MS);
  moveToNextPoint();
}

interface TruckControlsProps {
  truck: DevPlatform['truck'];
  onMove: () => void;
}

export function TruckControls({ truck, onMove }: TruckControlsProps) {
  const { services, driver } = useRuntime();
  const work = useStore(driver.store, (state) => state.work);
  const assignment = work?.assignments.find(({ id }) => id === work.shift?.assignmentId);
  const loadSite = assignment?.sites.find(({ id }) => id === assignment.loadSiteId);
  const dumpSite = assignment?.sites.find(({ id }) => id === assignment.dumpSiteId);
  if (!loadSite || !dumpSite) {
    return <AppText variant="caption">Start a shift to move the truck.</AppText>;
  }

  function jumpTo({ lat, lng }: Coordinates) {
    followPoints(truck, [{ lat, lng }]);
    onMove();
  }

  async function driveTo(end: Coordinates, defaultStart: Coordinates) {
    const body = { start: truck.getPosition() ?? defaultStart, end };
    const points = await postDevRoute<Coordinates[]>(services.apiUrl, '/routes', body);
    if (points) followPoints(truck, points);
    onMove();
  }

  const legs = [
    { label: 'load', end: loadSite, start: dumpSite },
    { label: 'dump', end: dumpSite, start: loadSite },
  ];
  return legs.map(({ label, end, start }) => (
    <Row key={label}>
      <Button
        fill
        size="small"
        variant="secondary"
        label={`Jump to ${label}`}
        onPress={() => jumpTo(end)}
      />
      <Button
        fill
        size="small"
        variant="secondary"
        label={`Drive to ${label}`}
        onPress={() => void driveTo(end, start)}
      />
    </Row>
  ));
}
