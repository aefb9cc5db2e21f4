import type { StaticScreenProps } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { Notice } from '@/components/shared/Notice';
import { PagedList } from '@/components/shared/PagedList';
import { getVisibleData } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { hasTimeToCheck, type HourlyDay, type InvoiceScope } from '@/domain/invoices';
import { useInvoicePreview } from '@/hooks/useInvoices';

import { DeductionSheet } from './components/DeductionSheet';
import { HourlyDayCard } from './components/HourlyDayCard';

export function InvoiceHoursScreen({ route: { params: scope } }: StaticScreenProps<InvoiceScope>) {
  const { t } = useTranslation();
  const [deductedDay, setDeductedDay] = useState<HourlyDay | null>(null);
  const query = useInvoicePreview(scope);
  const { hourlyDays = [], timeZone = '', fleetName } = getVisibleData(query) ?? {};
  const days = [
    ...hourlyDays.filter(hasTimeToCheck),
    ...hourlyDays.filter((day) => !hasTimeToCheck(day)),
  ];

  return (
    <Screen title={t('invoices.hours.title')} subtitle={fleetName} isScrollable={false}>
      <PagedList
        query={query}
        items={days}
        keyExtractor={({ truckId, workDate }) => `${truckId}/${workDate}`}
        renderItem={({ item }) => (
          <HourlyDayCard day={item} timeZone={timeZone} onDeduct={() => setDeductedDay(item)} />
        )}
        header={
          days.length > 0 && (
            <Notice tone="accent" icon={Info} message={t('invoices.hours.explanation')} />
          )
        }
        empty={
          <EmptyState
            icon={Clock}
            title={t('invoices.hours.emptyTitle')}
            message={t('invoices.hours.emptyMessage')}
          />
        }
      />
      {deductedDay && (
        <DeductionSheet scope={scope} day={deductedDay} onClose={() => setDeductedDay(null)} />
      )}
    </Screen>
  );
}
