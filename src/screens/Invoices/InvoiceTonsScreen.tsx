import type { StaticScreenProps } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { CardSlice, ListCard } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { PagedList } from '@/components/shared/PagedList';
import { getVisibleData } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import {
  groupByMaterial,
  type InvoiceScope,
  type MaterialGroup,
  type VolumeTicket,
} from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import { useInvoicePreview } from '@/hooks/useInvoices';
import { formatTicketNumber, joinDetails } from '@/i18n/formatter';

import { BillableTonsSheet } from './components/BillableTonsSheet';

export function InvoiceTonsScreen({ route }: StaticScreenProps<InvoiceScope>) {
  const { t } = useTranslation();
  const [target, setTarget] = useState<MaterialGroup | VolumeTicket | null>(null);
  const query = useInvoicePreview(route.params);
  const tickets = getVisibleData(query)?.volumeTickets ?? [];

  const header = (
    <>
      <Notice tone="accent" icon={Info} message={t('invoices.tons.explanation')} />
      <SectionTitle title={t('invoices.tons.byMaterial')} />
      <ListCard>
        {groupByMaterial(tickets).map((group) => (
          <ListRow
            key={group.material}
            icon={Scale}
            tone={group.isConverted ? 'success' : 'warning'}
            title={group.material}
            subtitle={
              group.isConverted
                ? t('invoices.tons.converted')
                : t('invoices.tons.missingCount', { count: group.tickets.length })
            }
            onPress={() => setTarget(group)}
          />
        ))}
      </ListCard>
      <SectionTitle title={t('invoices.tons.byTicket')} />
    </>
  );

  return (
    <Screen title={t('invoices.tons.title')} subtitle={query.data?.fleetName} isScrollable={false}>
      <PagedList
        query={query}
        items={tickets}
        hasGaps={false}
        header={tickets.length > 0 && header}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === tickets.length - 1}>
            <VolumeTicketRow ticket={item} onPress={() => setTarget(item)} />
          </CardSlice>
        )}
        empty={
          <EmptyState
            icon={Scale}
            title={t('invoices.tons.emptyTitle')}
            message={t('invoices.tons.emptyMessage')}
          />
        }
      />
      {target && <BillableTonsSheet target={target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}

function VolumeTicketRow({ ticket, onPress }: { ticket: VolumeTicket; onPress: () => void }) {
  const { number, truckNumber, workDate, quantity, material, billableTons } = ticket;
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormat();
  return (
    <ListRow
      title={joinDetails(formatTicketNumber(number), t('common.truck', { number: truckNumber }))}
      subtitle={joinDetails(formatDate(workDate), formatQuantity(quantity, 'yd3'), material)}
      trailing={
        billableTons ? (
          <AppText variant="bodyStrong">{formatQuantity(billableTons, 't')}</AppText>
        ) : (
          <Badge tone="warning" label={t('invoices.tons.missing')} />
        )
      }
      onPress={onPress}
    />
  );
}
