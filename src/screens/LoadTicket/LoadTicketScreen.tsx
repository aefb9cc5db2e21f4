import type { StaticScreenProps } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { filterByKind } from '@/domain/operations';
import { findAssignment, findOpenTicket } from '@/domain/workQueries';
import { useWorkQuery } from '@/hooks/useDriver';
import { useRuntime } from '@/hooks/useRuntime';

import { LoadCorrection } from './components/LoadCorrection';
import { NewLoad } from './components/NewLoad';

/** With `operationId`, the screen corrects that refused load instead of starting a new one. */
type LoadTicketParams = { operationId?: string } | undefined;

export function LoadTicketScreen({ route }: StaticScreenProps<LoadTicketParams>) {
  const { t } = useTranslation();
  const workQuery = useWorkQuery();
  if (workQuery.data) return <LoadTicketContent operationId={route.params?.operationId} />;
  return (
    <Screen title={t('driver.load.title')}>
      <QueryView query={workQuery}>{() => null}</QueryView>
    </Screen>
  );
}

function LoadTicketContent({ operationId }: { operationId: string | undefined }) {
  const { t } = useTranslation();
  const { driver } = useRuntime();
  // Read once: a shift that ends, or the submission itself, must not take the form away.
  const [{ work, operations }] = useState(driver.store.getState);
  const refusedLoad = filterByKind(operations, 'load').find(({ id }) => id === operationId);
  const assignment = findAssignment(
    work,
    operationId ? refusedLoad?.assignmentId : work.shift?.assignmentId,
  );

  if (assignment && refusedLoad)
    return <LoadCorrection assignment={assignment} load={refusedLoad} />;
  if (assignment && !findOpenTicket(work)) return <NewLoad assignment={assignment} />;
  return (
    <Screen title={t('driver.load.title')}>
      <EmptyState
        icon={Truck}
        title={t('driver.load.unavailableTitle')}
        message={t('driver.load.unavailableMessage')}
      />
    </Screen>
  );
}
