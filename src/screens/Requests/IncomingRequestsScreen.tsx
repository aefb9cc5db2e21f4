import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { useRequests } from '@/hooks/useRequests';
import { useUser } from '@/hooks/useSession';

import { EmptyRequests } from './components/EmptyRequests';
import { RequestList } from './components/RequestList';
import { ViewChips } from './components/ViewChips';
import { useAnswerActions } from './useAnswerActions';

const VIEWS = ['incoming', 'scheduled', 'past'] as const;

export function IncomingRequestsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useUser();
  const [view, setView] = useState<(typeof VIEWS)[number]>('incoming');
  const query = useRequests(view);
  const { renderButtons, sheet } = useAnswerActions();
  const openFleet = {
    icon: Truck,
    label: t('dispatch.empty.openFleet'),
    onPress: () => navigation.navigate('Tabs', { screen: 'OwnFleet' }),
  };

  return (
    <Screen
      isTopLevel
      isScrollable={false}
      title={t('dispatch.title')}
      subtitle={company.name}
      toolbar={<ViewChips views={VIEWS} value={view} onChange={setView} />}
    >
      <RequestList
        key={view}
        query={query}
        empty={<EmptyRequests view={view} action={view === 'incoming' ? openFleet : undefined} />}
        renderFooter={(request) => view !== 'past' && renderButtons(request, 'small')}
      />
      {sheet}
    </Screen>
  );
}
