import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { DateRangeSheet } from '@/components/shared/DateField';
import { PickerField } from '@/components/shared/Field';
import { Row } from '@/components/shared/Layout';
import { OptionRow } from '@/components/shared/OptionRow';
import { SelectField } from '@/components/shared/SelectField';
import { Sheet } from '@/components/shared/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useHasRole } from '@/hooks/useSession';
import { useTicketFilterOptions } from '@/hooks/useTickets';

import type { FilterProps } from './ActiveFilters';

const ANY = '';

interface FilterSheetProps extends FilterProps {
  timeZone: string;
  onClose: () => void;
}

export function FilterSheet({
  projectId,
  timeZone,
  selection,
  onChange,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const isFleet = useHasRole('dispatcher', 'driver');
  const [isPickingDates, setIsPickingDates] = useState(false);
  const { fleets = [], trucks = [] } = useTicketFilterOptions(projectId).data ?? {};
  const { dates, fleetCompanyId, truckId, isFlaggedOnly = false } = selection;

  const fleetOptions = fleets.map(({ id, name }) => ({ value: id, label: name }));
  const truckOptions = trucks
    .filter((truck) => !fleetCompanyId || truck.fleetCompanyId === fleetCompanyId)
    .map((truck) => ({
      value: truck.id,
      label: t('common.truck', { number: truck.number }),
      description: isFleet ? undefined : fleets.find(({ id }) => id === truck.fleetCompanyId)?.name,
    }));

  return (
    <Sheet title={t('tickets.list.filters')} onClose={onClose}>
      <PickerField
        label={t('tickets.list.dates')}
        icon={CalendarDays}
        valueText={dates ? formatDateRange(dates) : t('tickets.list.anyDate')}
        onPress={() => setIsPickingDates(true)}
      />
      {!isFleet && (
        <SelectField
          label={t('tickets.list.fleet')}
          options={[{ value: ANY, label: t('tickets.list.allFleets') }, ...fleetOptions]}
          value={fleetCompanyId ?? ANY}
          onChange={(id) =>
            onChange({ ...selection, fleetCompanyId: id || undefined, truckId: undefined })
          }
        />
      )}
      <SelectField
        label={t('tickets.list.truck')}
        options={[{ value: ANY, label: t('tickets.list.allTrucks') }, ...truckOptions]}
        value={truckId ?? ANY}
        onChange={(id) => onChange({ ...selection, truckId: id || undefined })}
      />
      <OptionRow
        role="checkbox"
        label={t('tickets.list.flaggedOnly')}
        isChecked={isFlaggedOnly}
        onPress={() => onChange({ ...selection, isFlaggedOnly: !isFlaggedOnly })}
      />
      <Row>
        <Button
          variant="secondary"
          label={t('tickets.list.clearFilters')}
          onPress={() => onChange({})}
        />
        <Button fill label={t('common.done')} onPress={onClose} />
      </Row>
      {isPickingDates && (
        <DateRangeSheet
          title={t('tickets.list.dates')}
          value={dates ?? null}
          timeZone={timeZone}
          onChange={(range) => onChange({ ...selection, dates: range })}
          onClose={() => setIsPickingDates(false)}
        />
      )}
    </Sheet>
  );
}
