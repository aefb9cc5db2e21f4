import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card, ListCard } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { Divider, Row } from '@/components/shared/Layout';
import { ListRow } from '@/components/shared/ListRow';
import type { DateRange } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import type { Report } from '@/hooks/useReport';
import { joinDetails } from '@/i18n/formatter';

import { CycleFigures } from './CycleFigures';
import { FleetChartCard } from './FleetChartCard';
import { WaitByHourCard } from './WaitByHourCard';

interface ReportContentProps {
  projectId: string;
  range: DateRange;
  report: Report;
}

export function ReportContent({ projectId, range, report }: ReportContentProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration, formatLoadTotals } = useFormat();
  const navigation = useNavigation();
  const truckParams = { projectId, startDate: range.start, endDate: range.end };

  return (
    <>
      <Card>
        <CycleFigures figures={report.overall} />
        <Divider />
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="caption">{formatDateRange(range)}</AppText>
          <AppText variant="caption">{formatLoadTotals(report.overall)}</AppText>
        </Row>
      </Card>
      <FleetChartCard fleets={report.fleets} />
      <ListCard>
        {report.fleets.map(({ fleetCompanyId, fleetName, loadCount, averageWaitSeconds }) => (
          <ListRow
            key={fleetCompanyId}
            icon={Truck}
            title={fleetName}
            subtitle={joinDetails(
              t('common.loadCount', { count: loadCount }),
              t('reports.waitTime', { duration: formatDuration(averageWaitSeconds) }),
            )}
            onPress={() => navigation.navigate('TruckReport', { ...truckParams, fleetCompanyId })}
          />
        ))}
        {report.fleets.length > 1 && (
          <ListRow
            icon={ListOrdered}
            title={t('reports.allTrucks')}
            subtitle={t('common.truckCount', { count: report.trucks.length })}
            onPress={() => navigation.navigate('TruckReport', truckParams)}
          />
        )}
      </ListCard>
      {report.hours.length > 0 && <WaitByHourCard report={report} />}
      <SectionTitle title={t('reports.byMaterial')} />
      <ListCard>
        {report.materials.map((totals) => (
          <ListRow
            key={totals.material}
            icon={Layers}
            tone="loaded"
            title={totals.material}
            subtitle={formatLoadTotals(totals)}
          />
        ))}
      </ListCard>
    </>
  );
}
