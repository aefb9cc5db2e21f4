import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ChipRow } from '@/components/shared/Chip';
import { useFormat } from '@/hooks/useFormat';
import { useTicketFilterOptions } from '@/hooks/useTickets';

import type { FilterSelection } from '../ticketQuery';

export interface FilterProps {
  projectId: string | undefined;
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

/** One button per active filter, which removes it. */
export function ActiveFilters({ projectId, selection, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const options = useTicketFilterOptions(projectId).data;
  const fleet = options?.fleets.find(({ id }) => id === selection.fleetCompanyId);
  const truck = options?.trucks.find(({ id }) => id === selection.truckId);

  const labels = Object.entries({
    dates: selection.dates && formatDateRange(selection.dates),
    fleetCompanyId: selection.fleetCompanyId && (fleet?.name ?? t('tickets.list.fleet')),
    truckId: selection.truckId && t('common.truck', { number: truck?.number ?? '' }),
    isFlaggedOnly: selection.isFlaggedOnly && t('tickets.list.flaggedOnly'),
  }).filter((entry): entry is [string, string] => !!entry[1]);

  if (labels.length === 0) return null;
  return (
    <ChipRow>
      {labels.map(([name, label]) => (
        <Button
          key={name}
          size="small"
          variant="secondary"
          icon={X}
          label={label}
          accessibilityLabel={t('tickets.list.removeFilter', { filter: label })}
          onPress={() => onChange({ ...selection, [name]: undefined })}
        />
      ))}
    </ChipRow>
  );
}
