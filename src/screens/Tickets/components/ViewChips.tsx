import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/shared/Chip';
import { useHasRole } from '@/hooks/useSession';
import type { Schemas } from '@/services/api/client';

import { TICKET_VIEWS, type TicketView } from '../ticketQuery';

const FLEET_VIEWS = ['all', 'disputed', 'submitted', 'approved', 'invoiced', 'open'] as const;

interface ViewChipsProps {
  view: TicketView;
  counts: Schemas['TicketCountsOut'] | undefined;
  onChange: (view: TicketView) => void;
}

export function ViewChips({ view, counts, onChange }: ViewChipsProps) {
  const { t } = useTranslation();
  const isFleet = useHasRole('dispatcher', 'driver');

  return (
    <ChipRow>
      {(isFleet ? FLEET_VIEWS : TICKET_VIEWS).map((option) => (
        <Chip
          key={option}
          label={
            isFleet && option === 'submitted'
              ? t('tickets.list.inReview')
              : t(`tickets.list.view.${option}`)
          }
          count={option === 'all' ? undefined : counts?.[option]}
          isSelected={option === view}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
