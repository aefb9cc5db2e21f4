import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { FieldError } from '@/components/shared/Field';
import { Notice } from '@/components/shared/Notice';
import { getVisibleData, QueryView } from '@/components/shared/QueryView';
import { Sheet } from '@/components/shared/Sheet';
import { InviteMemberSheet } from '@/components/team/InviteMemberSheet';
import {
  hasDriver,
  listAssignableTrucks,
  type Candidates,
  type DraftPairing,
} from '@/domain/assignments';
import { countMissingTrucks, type TruckRequest } from '@/domain/requests';
import { useAssignmentCandidates, useRequest } from '@/hooks/useRequests';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { TruckSheet } from '@/components/fleets/TruckSheet';
import { getData, type Schemas } from '@/services/api/client';

import { useRequestText } from '../useRequestText';
import { TruckChoices } from './TruckChoices';

export function AssignSheet(props: { request: TruckRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  // Another dispatcher may fill the request while this sheet is open.
  const request = useRequest(props.request.id).data ?? props.request;
  const candidatesQuery = useAssignmentCandidates(request.id);
  const { fullText } = useRequestText(request);
  const [draft, setDraft] = useState<DraftPairing[]>([]);
  const [isDriverRequired, setIsDriverRequired] = useState(false);
  const [addition, setAddition] = useState<'truck' | 'driver' | null>(null);
  const missingCount = countMissingTrucks(request);
  const visibleCandidates = getVisibleData(candidatesQuery);
  const trucks = visibleCandidates ? listAssignableTrucks(visibleCandidates, request) : [];
  const pairings = draft.filter(({ truckId }) => trucks.some(({ id }) => id === truckId));
  const count = pairings.length;

  const { save, isSaving } = useSave({
    request: (assignments: Schemas['Pairing'][]) =>
      getData(
        api.POST('/truck-requests/{request_id}/assignments', {
          params: { path: { request_id: request.id } },
          body: { assignments },
        }),
      ),
    onSuccess: props.onClose,
  });

  function renderForm(candidates: Candidates) {
    if (trucks.length === 0) {
      const reason = candidates.trucks.length === 0 ? 'noTrucks' : 'noFreeTrucks';
      return (
        <>
          <Notice tone="accent" icon={Truck} message={t(`dispatch.assign.${reason}`)} />
          <Button
            icon={Plus}
            label={t('dispatch.assign.addTruck')}
            onPress={() => setAddition('truck')}
          />
        </>
      );
    }

    return (
      <>
        {candidates.drivers.length === 1 && (
          <Notice
            tone="accent"
            icon={UserPlus}
            title={t('dispatch.assign.inviteDriver')}
            message={t('dispatch.assign.noDrivers')}
            onPress={() => setAddition('driver')}
          />
        )}
        <AppText aria-live="polite" variant="bodyStrong">
          {t('dispatch.assign.progress', { count, missingCount })}
        </AppText>
        <TruckChoices
          request={request}
          candidates={candidates}
          trucks={trucks}
          pairings={pairings}
          isDriverRequired={isDriverRequired}
          onChange={setDraft}
        />
      </>
    );
  }

  function renderFooter() {
    return (
      <>
        {count > missingCount && (
          <FieldError error={t('errors.request_overfilled', { count: missingCount })} />
        )}
        <Button
          label={count ? t('dispatch.assign.submit', { count }) : t('dispatch.assign.chooseTruck')}
          disabled={count === 0 || count > missingCount}
          isLoading={isSaving}
          onPress={() => (pairings.every(hasDriver) ? save(pairings) : setIsDriverRequired(true))}
        />
      </>
    );
  }

  const isAssignable = missingCount > 0 || isSaving;
  const closedReason = request.state === 'cancelled' ? 'request_cancelled' : 'request_filled';
  return (
    <>
      <Sheet
        title={t('dispatch.assign.title')}
        subtitle={fullText}
        hasUnsavedInput={draft.length > 0}
        footer={isAssignable && trucks.length > 0 && renderFooter()}
        onClose={props.onClose}
      >
        {isAssignable ? (
          <QueryView query={candidatesQuery}>{renderForm}</QueryView>
        ) : (
          <Notice message={t(`errors.${closedReason}`)} />
        )}
      </Sheet>
      {addition === 'truck' && <TruckSheet onClose={() => setAddition(null)} />}
      {addition === 'driver' && <InviteMemberSheet onClose={() => setAddition(null)} />}
    </>
  );
}
