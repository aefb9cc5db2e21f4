import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import MapIcon from 'lucide-react-native/icons/map';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useUnreadMessageCount } from '@/hooks/useMessages';
import { colors, radius, spacing, tones, touchTarget } from '@/theme/theme';

const TABS = {
  ProjectsTab: { label: 'projects', icon: HardHat },
  Fleets: { label: 'fleets', icon: Truck },
  Invoices: { label: 'invoices', icon: Receipt },
  IncomingRequests: { label: 'requests', icon: Inbox },
  FleetMap: { label: 'map', icon: MapIcon },
  OwnFleet: { label: 'fleet', icon: Truck },
  FleetTickets: { label: 'tickets', icon: Ticket },
  DriverHome: { label: 'today', icon: House },
  DriverTickets: { label: 'tickets', icon: Ticket },
  DriverMessages: { label: 'messages', icon: Megaphone },
  Settings: { label: 'settings', icon: Settings },
} as const satisfies Record<string, { label: string; icon: LucideIcon }>;

function UnreadBadge() {
  const unreadCount = useUnreadMessageCount();
  if (unreadCount === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="badge" color={colors.textInverse} maxFontSizeMultiplier={1}>
        {unreadCount}
      </AppText>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {state.routes.map(({ key, name }, index) => {
        const { label, icon: Icon } = TABS[name as keyof typeof TABS];
        const isSelected = index === state.index;
        const color = isSelected ? tones.accent.color : colors.textSecondary;

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }

        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon size={23} color={color} />
            <AppText
              variant={isSelected ? 'badge' : 'small'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(`common.tabs.${label}`)}
            </AppText>
            {name === 'DriverMessages' && <UnreadBadge />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    minHeight: touchTarget.driver,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '54%',
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: tones.danger.color,
  },
});
