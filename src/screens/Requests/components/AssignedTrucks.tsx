import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card, ListCard } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { isWithdrawn, type Assignment } from '@/domain/assignments';
import { isRequestLive } from '@/domain/requests';
import { useHasRole } from '@/hooks/useSession';
import type { Schemas } from '@/services/api/client';

import { AssignmentRow } from './AssignmentRow';
import { AssignmentSheet } from './AssignmentSheet';

export function AssignedTrucks({ request }: { request: Schemas['TruckRequestDetailOut'] }) {
  const { t } = useTranslation();
  const isDispatcher = useHasRole('dispatcher');
  const [selected, setSelected] = useState<Assignment | null>(null);
  const { assignments, fleets } = request;
  const current = assignments.filter((assignment) => !isWithdrawn(assignment));
  const withdrawn = assignments.filter(isWithdrawn);
  const canReplace = isRequestLive(request);
  const hiddenCount = fleets.reduce(
    (count, fleet) => count - fleet.assignedCount,
    request.assignedCount,
  );

  function renderRow(assignment: Assignment) {
    const fleet = fleets.find((other) => other.fleetCompanyId === assignment.fleetCompanyId);
    const hasActions =
      isDispatcher && !isWithdrawn(assignment) && (canReplace || assignment.state === 'active');
    return (
      <AssignmentRow
        key={assignment.id}
        assignment={assignment}
        timeZone={request.timeZone}
        fleetName={fleets.length > 1 ? fleet?.name : undefined}
        onPress={hasActions ? () => setSelected(assignment) : undefined}
      />
    );
  }

  return (
    <>
      <SectionTitle
        title={t(isDispatcher ? 'dispatch.detail.ownTrucks' : 'dispatch.detail.trucks')}
        detail={
          hiddenCount > 0 ? t('dispatch.detail.otherFleets', { count: hiddenCount }) : undefined
        }
      />
      {current.length > 0 ? (
        <ListCard>{current.map(renderRow)}</ListCard>
      ) : (
        <Card>
          <AppText variant="caption">{t('dispatch.detail.noTrucks')}</AppText>
        </Card>
      )}
      {withdrawn.length > 0 && (
        <>
          <SectionTitle title={t('dispatch.detail.withdrawn')} />
          <ListCard>{withdrawn.map(renderRow)}</ListCard>
        </>
      )}
      {selected && (
        <AssignmentSheet
          assignment={selected}
          canReplace={canReplace}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}
