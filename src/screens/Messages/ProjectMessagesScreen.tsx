import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { PagedList } from '@/components/shared/PagedList';
import { Screen } from '@/components/shared/Screen';
import { useBroadcasts } from '@/hooks/useBroadcasts';
import { useProject } from '@/hooks/useProjects';
import type { Broadcast } from '@/sync/messageFeed';

import { RecipientsSheet } from './components/RecipientsSheet';
import { SentMessageCard } from './components/SentMessageCard';

export function ProjectMessagesScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject(projectId).data;
  const query = useBroadcasts(projectId);
  const [selected, setSelected] = useState<Broadcast | null>(null);
  const openComposer = {
    icon: SquarePen,
    label: t('messages.composer.title'),
    onPress: () => navigation.navigate('MessageComposer', { projectId }),
  };

  return (
    <Screen
      isScrollable={false}
      title={t('messages.title')}
      subtitle={project?.name}
      actions={project && <IconButton variant="primary" {...openComposer} />}
    >
      <PagedList
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SentMessageCard broadcast={item} onPress={() => setSelected(item)} />
        )}
        empty={
          <EmptyState
            icon={Megaphone}
            title={t('messages.history.emptyTitle')}
            message={t('messages.history.emptyMessage')}
            action={openComposer}
          />
        }
      />
      {selected && <RecipientsSheet broadcast={selected} onClose={() => setSelected(null)} />}
    </Screen>
  );
}
