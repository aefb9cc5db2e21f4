import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError } from '@/services/api/errors';

import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Returns the data to show. Loaded data outlives a lost connection, but not a refusal. */
export function getVisibleData<Data>({ data, error }: Query<Data>): Data | undefined {
  return error && !isTransientError(error) ? undefined : data;
}

export function StaleNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return <Notice icon={CloudOff} message={t('common.state.stale')} onPress={onRetry} />;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeletonCardCount?: number;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, denied, offline, error or content state. */
export function QueryView<Data>({ query, skeletonCardCount, children }: QueryViewProps<Data>) {
  const data = getVisibleData(query);
  const retry = () => void query.refetch();

  if (data === undefined) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={retry} />
    ) : (
      <Skeleton cardCount={skeletonCardCount} />
    );
  }
  return (
    <>
      {query.error ? <StaleNotice onRetry={retry} /> : null}
      {children(data)}
    </>
  );
}
