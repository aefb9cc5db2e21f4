import type { TFunction } from 'i18next';

import type { Ticket } from '@/hooks/useTickets';
import { formatTicketNumber, type Formatter } from '@/i18n/formatter';

/** Words a flag as a fact, such as "Dumped 420 m outside North Fill". */
export function describeFlag(
  flag: Ticket['flags'][number],
  t: TFunction,
  format: Formatter,
): string {
  switch (flag.code) {
    case 'off_site': {
      const values = { distance: format.formatDistance(flag.distanceM), site: flag.siteName };
      return flag.source === 'track'
        ? t('tickets.fact.trackOffSite', values)
        : t(`tickets.fact.offSite.${flag.stage}`, values);
    }
    case 'no_location':
      return t(`tickets.fact.noLocation.${flag.stage}`);
    case 'no_gps_track':
      return flag.coveragePercent === 0
        ? t('tickets.fact.noTrack')
        : t('tickets.fact.partialTrack', { percent: flag.coveragePercent });
    case 'clock_skew':
      return t(flag.offsetSeconds > 0 ? 'tickets.fact.clockAhead' : 'tickets.fact.clockBehind', {
        duration: format.formatDuration(Math.abs(flag.offsetSeconds)),
      });
    case 'implausible_speed':
      return t('tickets.fact.implausible_speed', {
        distance: format.formatDistance(flag.distanceM),
        duration: format.formatDuration(flag.haulSeconds),
      });
    case 'overlapping_ticket':
    case 'duplicate_photo':
    case 'duplicate_scale_ticket':
      return t(`tickets.fact.${flag.code}`, {
        other:
          flag.otherTicketNumber === null
            ? t('tickets.fact.anotherTicket')
            : t('tickets.fact.otherTicket', { number: formatTicketNumber(flag.otherTicketNumber) }),
      });
    case 'implausible_volume':
      return t('tickets.fact.implausible_volume', {
        quantity: format.formatQuantity(flag.maxCubicYards, 'yd3'),
      });
    case 'not_dumped':
      return t('tickets.fact.not_dumped', { reason: t(`tickets.notDumpedReason.${flag.reason}`) });
    default:
      return t(`tickets.fact.${flag.code}`);
  }
}
