import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { TrackingState } from '@/hooks/useTrackingState';
import type { Appearance } from '@/theme/appearances';

export const TRACKING_APPEARANCES: Record<TrackingState, Appearance> = {
  active: { tone: 'success', icon: LocateFixed },
  searching: { tone: 'warning', icon: Locate },
  blocked: { tone: 'danger', icon: LocateOff },
  offShift: { tone: 'neutral', icon: ShieldCheck },
};
