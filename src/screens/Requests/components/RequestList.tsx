import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/shared/Card';
import { PagedList } from '@/components/shared/PagedList';
import { Touchable } from '@/components/shared/Touchable';
import type { TruckRequest } from '@/domain/requests';
import type { PagedQuery } from '@/hooks/usePagedQuery';

import { RequestSummary } from './RequestSummary';

interface RequestListProps {
  query: PagedQuery<TruckRequest>;
  empty: ReactElement;
  /** Renders the bottom of a request's card. */
  renderFooter: (request: TruckRequest) => ReactNode;
}

export function RequestList({ query, empty, renderFooter }: RequestListProps) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={query}
      items={query.data}
      empty={empty}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card>
          <Touchable onPress={() => navigation.navigate('RequestDetail', { requestId: item.id })}>
            <RequestSummary request={item} />
          </Touchable>
          {renderFooter(item)}
        </Card>
      )}
    />
  );
}
