import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/Card';
import { IconLine, SectionTitle } from '@/components/shared/Details';
import { Column } from '@/components/shared/Layout';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/formatter';
import type { Schemas } from '@/services/api/client';
import type { Appearance } from '@/theme/appearances';
import { tones } from '@/theme/theme';

interface FleetAnswersProps {
  fleets: Schemas['RequestFleetOut'][];
}

const APPEARANCES = {
  pending: { tone: 'neutral', icon: Clock },
  accepted: { tone: 'success', icon: CircleCheck },
  declined: { tone: 'danger', icon: CircleX },
} as const satisfies Record<string, Appearance>;

function useAnswerText() {
  const { t } = useTranslation();
  return ({ answer, assignedCount }: Schemas['RequestFleetOut']): string =>
    assignedCount > 0
      ? t('common.truckCount', { count: assignedCount })
      : t(`dispatch.detail.answer.${answer}`);
}

/** One line for each fleet, for a request's card. */
export function FleetAnswerLines({ fleets }: FleetAnswersProps) {
  const describeAnswer = useAnswerText();
  return (
    <Column gap="xs">
      {fleets.map((fleet) => (
        <IconLine
          key={fleet.fleetCompanyId}
          icon={APPEARANCES[fleet.answer].icon}
          color={tones[APPEARANCES[fleet.answer].tone].color}
          text={joinDetails(fleet.name, describeAnswer(fleet))}
        />
      ))}
    </Column>
  );
}

export function FleetAnswers({ fleets }: FleetAnswersProps) {
  const { t } = useTranslation();
  const { formatRate } = useFormat();
  const describeAnswer = useAnswerText();
  return (
    <>
      <SectionTitle title={t('dispatch.detail.fleets')} />
      <ListCard>
        {fleets.map((fleet) => (
          <ListRow
            key={fleet.fleetCompanyId}
            {...APPEARANCES[fleet.answer]}
            title={fleet.name}
            subtitle={joinDetails(
              describeAnswer(fleet),
              fleet.declineReason ?? (fleet.rate ? formatRate(fleet.rate) : t('dispatch.noRate')),
            )}
          />
        ))}
      </ListCard>
    </>
  );
}
