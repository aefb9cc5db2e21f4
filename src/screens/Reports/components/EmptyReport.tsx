import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import type { DateRange } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';

export function EmptyReport({ range, onShowAll }: { range: DateRange; onShowAll?: () => void }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  return (
    <EmptyState
      icon={ChartColumn}
      title={t('reports.empty.title')}
      message={t('reports.empty.message', { dates: formatDateRange(range) })}
      action={onShowAll && { label: t('reports.empty.showAll'), onPress: onShowAll }}
    />
  );
}
