import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card, CardSlice } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { PagedList } from '@/components/shared/PagedList';
import { getVisibleData } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { Sheet } from '@/components/shared/Sheet';
import type { CalendarDate } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useReport } from '@/hooks/useReport';
import { joinDetails } from '@/i18n/formatter';
import type { Schemas } from '@/services/api/client';

import { CycleFigures } from './components/CycleFigures';
import { EmptyReport } from './components/EmptyReport';
import { MeasurePicker } from './components/MeasurePicker';
import { formatMeasure, sortByMeasure, type Measure } from './measures';

type TruckReportParams = {
  projectId: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** Without it, the trucks of every fleet are ranked together. */
  fleetCompanyId?: string;
};

export function TruckReportScreen({ route }: StaticScreenProps<TruckReportParams>) {
  const { projectId, startDate, endDate, fleetCompanyId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const [measure, setMeasure] = useState<Measure>('loads');
  const [openTruck, setOpenTruck] = useState<Schemas['TruckFiguresOut'] | null>(null);
  const range = { start: startDate, end: endDate };
  const query = useReport(projectId, range);
  const report = getVisibleData(query);
  const fleet = report?.fleets.find((item) => item.fleetCompanyId === fleetCompanyId);
  const trucks = sortByMeasure(
    report?.trucks.filter((item) => !fleetCompanyId || item.fleetCompanyId === fleetCompanyId) ??
      [],
    measure,
  );

  return (
    <Screen
      title={fleet?.fleetName ?? t('reports.allTrucks')}
      subtitle={format.formatDateRange(range)}
      isScrollable={false}
    >
      <PagedList
        query={query}
        items={trucks}
        hasGaps={false}
        keyExtractor={({ truckId }) => truckId}
        empty={<EmptyReport range={range} />}
        header={
          report &&
          trucks.length > 0 && (
            <>
              <Card>
                <CycleFigures figures={fleet ?? report.overall} />
              </Card>
              <MeasurePicker title={t('reports.byTruck')} value={measure} onChange={setMeasure} />
            </>
          )
        }
        renderItem={({ item: truck, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === trucks.length - 1}>
            <ListRow
              title={joinDetails(
                t('common.truck', { number: truck.truckNumber }),
                !fleet && truck.fleetName,
              )}
              subtitle={joinDetails(
                t('reports.waitTime', { duration: formatMeasure('wait', truck, format) }),
                truck.averageCycleSeconds !== null &&
                  t('reports.cycleTime', { duration: formatMeasure('cycle', truck, format) }),
              )}
              trailing={
                <AppText variant="bodyStrong">{formatMeasure(measure, truck, format)}</AppText>
              }
              onPress={() => setOpenTruck(truck)}
            />
          </CardSlice>
        )}
      />
      {openTruck && (
        <Sheet
          title={t('common.truck', { number: openTruck.truckNumber })}
          subtitle={joinDetails(openTruck.fleetName, format.formatLoadTotals(openTruck))}
          onClose={() => setOpenTruck(null)}
        >
          <CycleFigures figures={openTruck} />
        </Sheet>
      )}
    </Screen>
  );
}
