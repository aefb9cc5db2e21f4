import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Mail from 'lucide-react-native/icons/mail';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconLine } from '@/components/shared/Details';
import { IconCircle } from '@/components/shared/IconCircle';
import { Column, Row } from '@/components/shared/Layout';
import { useFormat } from '@/hooks/useFormat';
import { useHasRole } from '@/hooks/useSession';
import { joinDetails } from '@/i18n/formatter';
import type { Schemas } from '@/services/api/client';
import { colors, tones } from '@/theme/theme';

import { FleetLinkBadge } from './FleetLinkBadge';

interface FleetCardProps {
  link: Schemas['FleetLinkOut'];
  /** Shows the rate of this project instead of every active project's. */
  projectId?: string;
}

/** The other company of a link: a fleet for a contractor, and a contractor for a dispatcher. */
export function FleetCard({ link, projectId }: FleetCardProps) {
  const { t } = useTranslation();
  const { formatRate } = useFormat();
  const navigation = useNavigation();
  const isDispatcher = useHasRole('dispatcher');
  const isActive = link.status === 'active';
  const projects = link.projects.filter((project) =>
    projectId ? project.id === projectId : project.status === 'active',
  );

  return (
    <Card onPress={() => navigation.navigate('FleetDetail', { fleetLinkId: link.id })}>
      <Row gap="md">
        <IconCircle icon={isDispatcher ? HardHat : Truck} tone={isActive ? 'accent' : 'neutral'} />
        <Column fill align="flex-start">
          <AppText variant="button">
            {isDispatcher ? link.contractorName : link.companyName}
          </AppText>
          {isActive ? (
            <AppText variant="caption">
              {joinDetails(
                t('fleets.list.onShift', { count: link.activeTruckCount }),
                t('fleets.list.loadsToday', { count: link.todayLoadCount }),
              )}
            </AppText>
          ) : (
            <FleetLinkBadge link={link} />
          )}
        </Column>
        <ChevronRight size={20} color={colors.textSecondary} />
      </Row>
      {link.invite && <IconLine icon={Mail} text={link.invite.email} />}
      {isActive && projects.length > 0 && (
        <Column gap="xs">
          {projects.map(({ id, name, rate }) => (
            <IconLine
              key={id}
              icon={Banknote}
              color={rate ? undefined : tones.warning.color}
              text={joinDetails(
                !projectId && name,
                rate ? formatRate(rate) : t('fleets.rate.none'),
              )}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}
