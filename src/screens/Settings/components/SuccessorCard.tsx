import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { SelectField } from '@/components/shared/SelectField';
import { useUser } from '@/hooks/useSession';
import type { Member } from '@/hooks/useTeam';

export const NO_SUCCESSOR = 'none';

interface SuccessorCardProps {
  candidates: Member[];
  /** A member's id, or NO_SUCCESSOR. */
  value: string | undefined;
  error?: string;
  onChange: (value: string) => void;
}

export function SuccessorCard({ candidates, ...field }: SuccessorCardProps) {
  const { t } = useTranslation();
  const { company } = useUser();
  const options = [
    ...candidates.map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: t(`common.role.${role}`),
    })),
    {
      value: NO_SUCCESSOR,
      label: t('settings.deletion.noSuccessor'),
      description: t('settings.deletion.noSuccessorDescription'),
    },
  ];

  return (
    <Card>
      <AppText variant="bodyMedium">
        {t(`settings.deletion.successorMessage.${company.kind}`, { company: company.name })}
      </AppText>
      <SelectField {...field} label={t('settings.deletion.successorTitle')} options={options} />
    </Card>
  );
}
