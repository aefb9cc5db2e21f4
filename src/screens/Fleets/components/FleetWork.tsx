import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/shared/Card';
import { SectionTitle, Stat } from '@/components/shared/Details';
import { ExpandableListCard } from '@/components/shared/ExpandableListCard';
import { Column, Divider, Row } from '@/components/shared/Layout';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useHasRole } from '@/hooks/useSession';
import { joinDetails } from '@/i18n/formatter';
import type { Schemas } from '@/services/api/client';
import { spacing } from '@/theme/theme';

interface LinkProps {
  link: Schemas['FleetLinkDetailOut'];
}

export function FleetLoadsCard({ link }: LinkProps) {
  const { t } = useTranslation();
  const { formatNumber, formatLoadTotals } = useFormat();
  const navigation = useNavigation();
  const isDispatcher = useHasRole('dispatcher');
  const openTickets = () =>
    navigation.navigate('Tickets', {
      fleetCompanyId: link.fleetCompanyId ?? undefined,
      view: 'all',
    });

  return (
    <Card style={styles.loadsCard}>
      <Row align="flex-start">
        <Stat label={t('projects.activeTrucks')} value={formatNumber(link.activeTruckCount)} />
        <Stat label={t('projects.loadsToday')} value={formatNumber(link.todayLoadCount)} />
        <Stat label={t('common.tabs.projects')} value={formatNumber(link.projects.length)} />
      </Row>
      <Column>
        <Divider />
        <ListRow
          icon={Ticket}
          title={t('fleets.detail.completedLoads')}
          subtitle={formatLoadTotals(link.totals)}
          onPress={isDispatcher ? undefined : openTickets}
        />
      </Column>
    </Card>
  );
}

export function ActiveAssignments({ link: { activeAssignments } }: LinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (activeAssignments.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('fleets.detail.onShift')} />
      <ExpandableListCard
        items={activeAssignments}
        initialRowCount={8}
        renderItem={({ id, projectId, projectName, truckId, truckNumber, driverName }) => (
          <ListRow
            key={id}
            icon={Clock}
            tone="success"
            title={joinDetails(t('common.truck', { number: truckNumber }), driverName)}
            subtitle={projectName}
            onPress={() => navigation.navigate('LiveMap', { projectId, truckId })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  loadsCard: { paddingBottom: spacing.xs },
});
