import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Weight from 'lucide-react-native/icons/weight';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/theme/theme';

export interface Appearance {
  tone: Tone;
  icon: LucideIcon;
}

/** The label of a status is the translation `common.status.<status>`. */
export const STATUS_APPEARANCES = {
  on_site: { tone: 'onSite', icon: MapPin },
  loaded: { tone: 'loaded', icon: Weight },
  en_route: { tone: 'enRoute', icon: Navigation },
  dumping: { tone: 'dumping', icon: ArrowDownToLine },
  no_signal: { tone: 'neutral', icon: WifiOff },
} as const satisfies Record<string, Appearance>;

export type DisplayedStatus = keyof typeof STATUS_APPEARANCES;

export const SITE_APPEARANCES = {
  load: STATUS_APPEARANCES.on_site,
  dump: STATUS_APPEARANCES.dumping,
} as const;
