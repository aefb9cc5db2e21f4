import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/EmptyState';
import { PagedList } from '@/components/shared/PagedList';
import { Screen } from '@/components/shared/Screen';
import { useMessageFeed } from '@/hooks/useMessages';
import { useUser } from '@/hooks/useSession';

import { MessageContent } from './components/MessageContent';

/** Whether the driver can see this screen. During a shift it also renders on a locked phone. */
function useIsVisible(): boolean {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isInForeground;
}

export function DriverMessagesScreen() {
  const { t } = useTranslation();
  const { company } = useUser();
  const { query, messages, markRead } = useMessageFeed();
  const isVisible = useIsVisible();

  // A message is read as soon as it shows, and keeps its "New" badge until the driver leaves.
  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = (messages ?? [])
    .filter(({ id, isRead }) => !isRead && !newIds.includes(id))
    .map(({ id }) => id);
  if (isVisible && addedIds.length > 0) setNewIds([...newIds, ...addedIds]);
  if (!isVisible && newIds.length > 0) setNewIds([]);

  useEffect(() => {
    if (newIds.length > 0) void markRead(newIds);
  }, [markRead, newIds]);

  return (
    <Screen isTopLevel isScrollable={false} title={t('messages.title')} subtitle={company.name}>
      <PagedList
        query={{ ...query, data: messages }}
        items={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Card>
            <MessageContent isProjectShown broadcast={item} isNew={newIds.includes(item.id)} />
          </Card>
        )}
        empty={
          <EmptyState
            icon={Megaphone}
            title={t('messages.feed.emptyTitle')}
            message={t('messages.feed.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
