import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { CardSlice } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/EmptyState';
import { Column } from '@/components/shared/Layout';
import { ListRow } from '@/components/shared/ListRow';
import { PagedList } from '@/components/shared/PagedList';
import type { InvoiceDetail, InvoiceLine, InvoicePreview } from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import { formatTicketNumber, joinDetails } from '@/i18n/formatter';

function InvoiceLineRow({ line, currency }: { line: InvoiceLine; currency: string }) {
  const { ticketId, ticketNumber, quantity, unit, seconds } = line;
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatMoney, formatQuantity } = useFormat();
  const navigation = useNavigation();

  function describeBilledQuantity(): string | null {
    if (seconds) return `${seconds < 0 ? '−' : ''}${formatDuration(Math.abs(seconds))}`;
    return line.basis === 'per_ton' && unit === 'yd3' ? formatQuantity(line.qty, 't') : null;
  }
  const billedQuantity = describeBilledQuantity();

  return (
    <ListRow
      title={joinDetails(
        ticketNumber ? formatTicketNumber(ticketNumber) : t('invoices.line.deduction'),
        t('common.truck', { number: line.truckNumber }),
      )}
      subtitle={joinDetails(
        formatDate(line.workDate),
        quantity && unit && formatQuantity(quantity, unit),
        line.description,
        seconds === 0 && t('invoices.line.covered'),
      )}
      trailing={
        <Column align="flex-end">
          <AppText variant="bodyStrong">{formatMoney(line.amountCents, currency)}</AppText>
          {billedQuantity && <AppText variant="caption">{billedQuantity}</AppText>}
        </Column>
      }
      onPress={ticketId ? () => navigation.navigate('TicketDetail', { ticketId }) : undefined}
    />
  );
}

interface InvoiceLineListProps {
  query: UseQueryResult<InvoiceDetail | InvoicePreview>;
  header: ReactNode;
}

/** The virtualized lines of an invoice or a preview, below `header`. */
export function InvoiceLineList({ query, header }: InvoiceLineListProps) {
  const { t } = useTranslation();
  const { lines = [], currency = '' } = query.data ?? {};

  return (
    <PagedList
      query={query}
      items={lines}
      hasGaps={false}
      header={header}
      keyExtractor={({ ticketId }, index) => ticketId ?? String(index)}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === lines.length - 1}>
          <InvoiceLineRow line={item} currency={currency} />
        </CardSlice>
      )}
      empty={
        <EmptyState
          icon={ReceiptText}
          title={t('invoices.preview.emptyTitle')}
          message={t('invoices.preview.emptyMessage')}
        />
      }
    />
  );
}
