import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Column, Divider } from '@/components/shared/Layout';
import { Notice } from '@/components/shared/Notice';
import { getVisibleData, QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { isDeclined, isRequestLive, type TruckRequest } from '@/domain/requests';
import { useRequest } from '@/hooks/useRequests';
import { useHasRole } from '@/hooks/useSession';
import type { Schemas } from '@/services/api/client';

import { AssignedTrucks } from './components/AssignedTrucks';
import { CancelRequestButton } from './components/CancelRequestButton';
import { FleetAnswers } from './components/FleetAnswers';
import { RequestSummary } from './components/RequestSummary';
import { useAnswerActions } from './useAnswerActions';

function RequestNotice({ request }: { request: TruckRequest }) {
  const { t } = useTranslation();
  const isDispatcher = useHasRole('dispatcher');

  if (request.isProjectClosed) {
    return <Notice tone="neutral" icon={Lock} message={t('dispatch.detail.projectClosed')} />;
  }
  if (!isDeclined(request)) return null;
  if (!isDispatcher) return <Notice message={t('dispatch.allDeclined')} />;
  return (
    <Notice
      tone="danger"
      icon={CircleX}
      title={t('dispatch.detail.youDeclined')}
      message={request.fleets[0]?.declineReason ?? ''}
    />
  );
}

function RequestContent({ request }: { request: Schemas['TruckRequestDetailOut'] }) {
  const { t } = useTranslation();
  const isDispatcher = useHasRole('dispatcher');
  return (
    <>
      <Card>
        <RequestSummary request={request} />
        {request.notes ? (
          <>
            <Divider />
            <Column>
              <AppText variant="label">{t('dispatch.detail.notes')}</AppText>
              <AppText selectable>{request.notes}</AppText>
            </Column>
          </>
        ) : null}
      </Card>
      <RequestNotice request={request} />
      {!isDispatcher && <FleetAnswers fleets={request.fleets} />}
      <AssignedTrucks request={request} />
      {!isDispatcher && isRequestLive(request) && <CancelRequestButton requestId={request.id} />}
    </>
  );
}

export function RequestDetailScreen({ route }: StaticScreenProps<{ requestId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDispatcher = useHasRole('dispatcher');
  const query = useRequest(route.params.requestId);
  const request = getVisibleData(query);
  const { renderButtons, sheet } = useAnswerActions();

  function renderFooter() {
    if (!request || request.isProjectClosed) return null;
    if (isDispatcher) return renderButtons(request, 'regular');
    const params = { projectId: request.projectId, repeatedRequestId: request.id };
    return (
      <Button
        fill
        icon={Repeat}
        variant="tinted"
        label={t('dispatch.detail.repeat')}
        onPress={() => navigation.navigate('RequestForm', params)}
      />
    );
  }

  return (
    <Screen
      title={t('dispatch.detail.title')}
      subtitle={request?.projectName}
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(data) => <RequestContent request={data} />}</QueryView>
      {sheet}
    </Screen>
  );
}
