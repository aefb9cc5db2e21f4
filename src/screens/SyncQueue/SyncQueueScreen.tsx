import type { StaticScreenProps } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { filterByKind, findDependents, partitionQueue } from '@/domain/operations';
import { countPings } from '@/domain/pingChunks';
import { useDriver } from '@/hooks/useDriver';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { NetworkError } from '@/services/api/errors';

import { OperationRow } from './components/OperationRow';
import { RefusedCard } from './components/RefusedCard';

export function SyncQueueScreen(_props: StaticScreenProps<undefined>) {
  const { t } = useTranslation();
  const { waitingCount, isSending, syncError, sendNow } = useSyncStatus();
  const operations = useDriver((state) => state.operations);
  const { refused, waiting } = partitionQueue(operations);
  const pingCount = countPings(filterByKind(waiting, 'pings'));

  return (
    <Screen
      title={t('driver.queue.title')}
      onRefresh={sendNow}
      footer={
        waitingCount > 0 && (
          <Button
            fill
            size="driver"
            icon={RefreshCw}
            label={t('driver.queue.sendNow')}
            isLoading={isSending}
            onPress={() => void sendNow()}
          />
        )
      }
    >
      {operations.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          tone="success"
          title={t('driver.queue.allSentTitle')}
          message={t('driver.queue.allSentMessage')}
        />
      )}
      {refused.length > 0 && <SectionTitle title={t('driver.queue.attention')} />}
      {refused.map((operation) => (
        <RefusedCard
          key={operation.id}
          operation={operation}
          hasDependents={findDependents(operations, operation).length > 0}
        />
      ))}
      {waitingCount > 0 && (
        <>
          <Notice
            icon={CloudOff}
            tone={syncError ? 'warning' : 'accent'}
            title={syncError instanceof NetworkError ? t('common.state.offlineTitle') : undefined}
            message={t('driver.queue.waitingMessage')}
          />
          <SectionTitle title={t('driver.queue.waiting')} detail={String(waitingCount)} />
          <ListCard>
            {waiting
              .filter(({ kind }) => kind !== 'pings')
              .map((operation) => (
                <OperationRow key={operation.id} operation={operation} />
              ))}
            {pingCount > 0 && (
              <ListRow
                icon={Route}
                tone="neutral"
                title={t('driver.queue.kind.pings')}
                subtitle={t('driver.queue.pointCount', { count: pingCount })}
              />
            )}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
