import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card, DividedRows } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { listNextSteps } from '@/domain/projectSetup';
import { useOpenProjectScreen } from '@/hooks/useProjectNavigation';
import { useHasRole } from '@/hooks/useSession';
import type { Schemas } from '@/services/api/client';
import { spacing } from '@/theme/theme';

export function NextStepsCard({ dashboard }: { dashboard: Schemas['DashboardOut'] }) {
  const projectId = dashboard.project.id;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openProjectScreen = useOpenProjectScreen();
  const isManager = useHasRole('manager');
  const steps = listNextSteps(dashboard).filter((step) => isManager || step === 'requestTrucks');

  const openFleets = () => openProjectScreen('ProjectFleets', projectId);
  const rows = {
    addSite: { icon: MapPin, onPress: () => navigate('ProjectForm', { projectId }) },
    inviteFleet: { icon: Truck, onPress: openFleets },
    awaitFleet: { icon: Hourglass, onPress: openFleets },
    setRate: { icon: Banknote, onPress: openFleets },
    requestTrucks: { icon: ClipboardList, onPress: () => navigate('RequestForm', { projectId }) },
  };

  if (steps.length === 0) return null;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        {t('projects.steps.title')}
      </AppText>
      <DividedRows>
        {steps.map((step) => (
          <ListRow
            key={step}
            title={t(`projects.steps.${step}.title`)}
            subtitle={t(`projects.steps.${step}.hint`)}
            {...rows[step]}
          />
        ))}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
});
