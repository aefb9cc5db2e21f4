import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapIcon from 'lucide-react-native/icons/map';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconCircle } from '@/components/shared/IconCircle';
import { Touchable } from '@/components/shared/Touchable';
import { useOpenProjectScreen } from '@/hooks/useProjectNavigation';
import { useHasRole } from '@/hooks/useSession';
import { colors, spacing, touchTarget } from '@/theme/theme';

export function LinkGrid({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openScreen = useOpenProjectScreen();
  const isManager = useHasRole('manager');

  const links = [
    { name: 'map', icon: MapIcon, open: () => navigate('LiveMap', { projectId }) },
    { name: 'tickets', icon: Ticket, open: () => navigate('Tickets', { projectId }) },
    { name: 'requests', icon: ClipboardList, open: () => openScreen('ProjectRequests', projectId) },
    { name: 'fleets', icon: Truck, open: () => openScreen('ProjectFleets', projectId) },
    { name: 'reports', icon: ChartColumn, open: () => openScreen('Reports', projectId) },
    { name: 'invoices', icon: Receipt, open: () => navigate('InvoiceList', { projectId }) },
    { name: 'messages', icon: Megaphone, open: () => openScreen('ProjectMessages', projectId) },
    { name: 'edit', icon: Pencil, open: () => navigate('ProjectForm', { projectId }) },
  ] as const;

  return (
    <Card style={styles.grid}>
      {links
        .filter(({ name }) => isManager || (name !== 'invoices' && name !== 'edit'))
        .map(({ name, icon, open }) => (
          <Touchable
            key={name}
            style={[styles.link, !isManager && styles.wideLink]}
            onPress={() => open()}
          >
            <IconCircle icon={icon} size={touchTarget.minimum} />
            <AppText variant="label" color={colors.text} numberOfLines={1} adjustsFontSizeToFit>
              {t(`projects.dashboard.links.${name}`)}
            </AppText>
          </Touchable>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  link: { alignItems: 'center', gap: spacing.xs, width: '25%', paddingVertical: spacing.sm },
  wideLink: { width: '33.3%' },
});
