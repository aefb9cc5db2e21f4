import { useUser } from '@/hooks/useSession';

import { FleetListScreen } from './components/FleetListScreen';

export function FleetsScreen() {
  return <FleetListScreen subtitle={useUser().company.name} />;
}
