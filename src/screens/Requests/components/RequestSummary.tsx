import Banknote from 'lucide-react-native/icons/banknote';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { IconLine } from '@/components/shared/Details';
import { Column, Row } from '@/components/shared/Layout';
import { SegmentBar } from '@/components/shared/SegmentBar';
import type { TruckRequest } from '@/domain/requests';
import { useFormat } from '@/hooks/useFormat';
import { useHasRole } from '@/hooks/useSession';
import { joinDetails } from '@/i18n/formatter';
import { colors, tones } from '@/theme/theme';

import { useRequestText } from '../useRequestText';
import { RequestBadge } from './RequestBadge';

function FleetLines({ request }: { request: TruckRequest }) {
  const { t } = useTranslation();
  const { formatRate } = useFormat();
  const [fleet] = request.fleets;
  const ownCount = fleet?.assignedCount ?? 0;

  return (
    <>
      <IconLine
        icon={Banknote}
        text={fleet?.rate ? formatRate(fleet.rate) : t('dispatch.noRate')}
      />
      {ownCount > 0 && ownCount < request.assignedCount && (
        <IconLine icon={Truck} text={t('dispatch.ownTrucks', { count: ownCount })} />
      )}
    </>
  );
}

/** What a request asks for, and how full it is. */
export function RequestSummary({ request }: { request: TruckRequest }) {
  const { t } = useTranslation();
  const isDispatcher = useHasRole('dispatcher');
  const { trucksText, startText } = useRequestText(request);
  const segments = Array.from({ length: request.quantity }, (_, index) => ({
    value: 1,
    color: index < request.assignedCount ? tones.accent.color : colors.track,
  }));
  const sites = { loadSite: request.loadSiteName, dumpSite: request.dumpSiteName };

  return (
    <Column gap="md">
      <Column>
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="heading">{trucksText}</AppText>
          <RequestBadge request={request} />
        </Row>
        <AppText variant="caption">{startText}</AppText>
      </Column>
      <Column gap="xs">
        {isDispatcher && (
          <IconLine
            icon={HardHat}
            text={joinDetails(request.contractorName, request.projectName)}
          />
        )}
        <IconLine icon={Route} text={t('dispatch.route', sites)} />
        {isDispatcher && <FleetLines request={request} />}
      </Column>
      {request.state !== 'cancelled' && <SegmentBar segments={segments} />}
    </Column>
  );
}
