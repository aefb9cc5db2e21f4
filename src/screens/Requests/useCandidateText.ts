import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/shared/SelectField';
import type { Booking, Candidates, CandidateTruck } from '@/domain/assignments';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useSession';
import { joinDetails } from '@/i18n/formatter';

/** Describes a fleet's trucks and drivers, and their other bookings. */
export function useCandidateText({ drivers, bookings }: Candidates) {
  const { t } = useTranslation();
  const { formatClockTime, formatQuantity } = useFormat();
  const userId = useUser().id;

  function describeBooking(key: keyof Booking, id: string | null): string | undefined {
    const booking = bookings.find((candidate) => candidate[key] === id);
    if (!booking) return undefined;
    const time = formatClockTime(booking.startTime);
    return t('dispatch.assign.booked', { time, project: booking.projectName });
  }

  function createTruckOption({ id, number, type, capacityTons }: CandidateTruck): Option {
    const details = joinDetails(t(`common.truckType.${type}`), formatQuantity(capacityTons, 't'));
    return {
      value: id,
      label: t('common.truck', { number }),
      description: [details, describeBooking('truckId', id)].filter(Boolean).join('\n'),
    };
  }

  const driverOptions = drivers.map(({ id, name }): Option => ({
    value: id,
    label: id === userId ? t('dispatch.assign.yourself', { name }) : name,
    description: describeBooking('driverId', id),
  }));

  return { describeBooking, createTruckOption, driverOptions };
}
