import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { DetailRow } from '@/components/shared/Details';
import { Column, Row } from '@/components/shared/Layout';
import {
  getDistinctRates,
  getPeriod,
  type Invoice,
  type InvoiceDetail,
  type InvoicePreview,
} from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import { useHasRole } from '@/hooks/useSession';

import { InvoiceStateBadge } from './InvoiceStateBadge';

interface InvoiceSummaryCardProps {
  invoice: InvoiceDetail | InvoicePreview;
  state: Invoice['state'];
  /** Further rows. */
  children?: ReactNode;
}

export function InvoiceSummaryCard({ invoice, state, children }: InvoiceSummaryCardProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney, formatRate } = useFormat();
  const isDispatcher = useHasRole('dispatcher');
  const { currency } = invoice;
  const rates = getDistinctRates(invoice.lines).map((rate) => formatRate({ ...rate, currency }));

  return (
    <Card>
      <Column>
        <Row justify="space-between">
          <AppText variant="small">{t('invoices.summary.total')}</AppText>
          <InvoiceStateBadge state={state} />
        </Row>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(invoice.totalCents, currency)}
        </AppText>
      </Column>
      <Column gap="sm">
        <DetailRow label={t('invoices.summary.payTo')} value={invoice.fleetName} />
        {isDispatcher && (
          <DetailRow label={t('invoices.summary.billTo')} value={invoice.contractorName} />
        )}
        <DetailRow
          label={t('invoices.summary.period')}
          value={formatDateRange(getPeriod(invoice))}
        />
        {rates.length > 0 && (
          <DetailRow label={t('invoices.summary.rate')} value={rates.join('\n')} />
        )}
        {children}
      </Column>
    </Card>
  );
}
