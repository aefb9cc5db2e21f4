import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/shared/Chip';
import type { TruckFilter } from '@/domain/truckFilter';
import {
  countByStatus,
  DISPLAYED_STATUSES,
  isWaitingLong,
  type TruckStatus,
} from '@/domain/truckStatus';
import type { TruckScope } from '@/hooks/useTruckStatuses';
import { STATUS_APPEARANCES } from '@/theme/appearances';

import { useTruckSummary } from '../useLiveTrucks';

export interface StatusFiltersProps {
  projectId: TruckScope;
  filter: TruckFilter;
  onChangeFilter: (filter: TruckFilter) => void;
}

function countByFilter(trucks: TruckStatus[], now: number): Record<TruckFilter, number> {
  const waiting = trucks.filter((truck) => isWaitingLong(truck, now)).length;
  return { all: trucks.length, waiting, ...countByStatus(trucks, now) };
}

export function StatusFilters({ projectId, filter, onChangeFilter }: StatusFiltersProps) {
  const { t } = useTranslation();
  const counts = useTruckSummary(projectId, countByFilter);
  // A screen that opens filtered shows that chip first, where it needs no scrolling.
  const [initialFilter] = useState(filter);
  const statuses = [...DISPLAYED_STATUSES].sort(
    (first, second) => Number(second === initialFilter) - Number(first === initialFilter),
  );

  function getChipProps(chipFilter: TruckFilter) {
    return {
      count: counts[chipFilter],
      isSelected: chipFilter === filter,
      onPress: () => onChangeFilter(chipFilter === filter ? 'all' : chipFilter),
    };
  }

  return (
    <ChipRow>
      <Chip label={t('common.all')} {...getChipProps('all')} />
      {filter === 'waiting' && (
        <Chip label={t('map.longWait.filter')} icon={Hourglass} {...getChipProps('waiting')} />
      )}
      {statuses.map((status) => (
        <Chip
          key={status}
          label={t(`common.status.${status}`)}
          {...STATUS_APPEARANCES[status]}
          {...getChipProps(status)}
        />
      ))}
    </ChipRow>
  );
}
