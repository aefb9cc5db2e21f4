import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { QueryView } from '@/components/shared/QueryView';
import { SelectField } from '@/components/shared/SelectField';
import { Sheet } from '@/components/shared/Sheet';
import { listAssignableTrucks, type Assignment, type Candidates } from '@/domain/assignments';
import { useClientId } from '@/hooks/useClientId';
import { useAssignmentCandidates } from '@/hooks/useRequests';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { joinDetails } from '@/i18n/formatter';
import { getData } from '@/services/api/client';

import { useCandidateText } from '../useCandidateText';

interface ReplaceSheetProps {
  assignment: Assignment;
  onClose: () => void;
}

function ReplaceForm({ assignment, onClose, ...props }: ReplaceSheetProps & Candidates) {
  const { t } = useTranslation();
  const api = useApi();
  const successorId = useClientId();
  const [truckId, setTruckId] = useState(assignment.truckId);
  const [driverId, setDriverId] = useState(assignment.driverId);
  const bookings = props.bookings.filter(({ assignmentId }) => assignmentId !== assignment.id);
  const candidates = { ...props, bookings };
  const text = useCandidateText(candidates);
  const trucks = listAssignableTrucks(candidates, {
    id: assignment.requestId,
    truckType: assignment.truckType,
  });

  const { save, isSaving } = useSave({
    request: () =>
      getData(
        api.POST('/assignments/{assignment_id}/replace', {
          params: { path: { assignment_id: assignment.id } },
          body: { id: successorId, truckId, driverId },
        }),
      ),
    onSuccess: onClose,
  });

  return (
    <>
      <SelectField
        label={t('dispatch.assignment.truck')}
        hint={text.describeBooking('truckId', truckId)}
        options={trucks.map(text.createTruckOption)}
        value={truckId}
        onChange={setTruckId}
      />
      <SelectField
        label={t('dispatch.assignment.driver')}
        hint={text.describeBooking('driverId', driverId)}
        options={text.driverOptions}
        value={driverId}
        onChange={setDriverId}
      />
      {assignment.state === 'active' && (
        <Notice tone="accent" icon={Info} message={t('dispatch.assignment.replaceActive')} />
      )}
      <Button
        label={t('dispatch.assignment.saveReplacement')}
        disabled={truckId === assignment.truckId && driverId === assignment.driverId}
        isLoading={isSaving}
        onPress={save}
      />
    </>
  );
}

export function ReplaceSheet({ assignment, onClose }: ReplaceSheetProps) {
  const { t } = useTranslation();
  const query = useAssignmentCandidates(assignment.requestId);
  const truckName = t('common.truck', { number: assignment.truckNumber });

  return (
    <Sheet
      title={t('dispatch.assignment.replace')}
      subtitle={joinDetails(truckName, assignment.driverName)}
      onClose={onClose}
    >
      <QueryView query={query}>
        {(candidates) => <ReplaceForm assignment={assignment} onClose={onClose} {...candidates} />}
      </QueryView>
    </Sheet>
  );
}
