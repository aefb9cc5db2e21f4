import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { useFormat } from '@/hooks/useFormat';
import type { Report } from '@/hooks/useReport';

import { formatMeasure, MEASURES, type Measure } from '../measures';
import { ColumnChart } from './ColumnChart';
import { MeasurePicker } from './MeasurePicker';

const MIN_COLUMN_WIDTH = 84;

export function FleetChartCard({ fleets }: Pick<Report, 'fleets'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [measure, setMeasure] = useState<Measure>('loads');
  const columns = fleets.map((fleet) => ({
    key: fleet.fleetCompanyId,
    label: fleet.fleetName,
    value: MEASURES[measure].getValue(fleet) ?? 0,
    valueText: formatMeasure(measure, fleet, format),
  }));

  return (
    <Card>
      <MeasurePicker title={t('reports.byFleet')} value={measure} onChange={setMeasure} />
      <ColumnChart columns={columns} minColumnWidth={MIN_COLUMN_WIDTH} />
    </Card>
  );
}
