import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow, SectionTitle } from '@/components/shared/Details';
import { Notice } from '@/components/shared/Notice';
import { getVisibleData } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { getCalendarDate } from '@/domain/dates';
import { getScope, type InvoiceDetail } from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import { useInvoice } from '@/hooks/useInvoices';
import { useHasRole } from '@/hooks/useSession';
import { joinDetails } from '@/i18n/formatter';

import { InvoiceActions } from './components/InvoiceActions';
import { InvoiceLineList } from './components/InvoiceLineList';
import { InvoiceSummaryCard } from './components/InvoiceSummaryCard';
import { VoidInvoiceButton } from './components/VoidInvoiceButton';

export function InvoiceDetailScreen({ route }: StaticScreenProps<{ invoiceId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useInvoice(route.params.invoiceId);
  const invoice = getVisibleData(query);

  // A link may name a draft, whose screen is the preview.
  useEffect(() => {
    if (invoice?.state === 'draft' && query.isFetchedAfterMount) {
      navigation.dispatch(StackActions.replace('InvoicePreview', getScope(invoice)));
    }
  }, [invoice, navigation, query.isFetchedAfterMount]);

  return (
    <Screen
      title={invoice?.number ?? t('invoices.invoice')}
      subtitle={
        invoice && joinDetails(invoice.projectName, t('common.job', { number: invoice.jobNumber }))
      }
      isScrollable={false}
      footer={invoice?.issuedAt && <InvoiceActions invoice={invoice} />}
    >
      <InvoiceLineList query={query} header={invoice && <InvoiceHeader invoice={invoice} />} />
    </Screen>
  );
}

function InvoiceHeader({ invoice }: { invoice: InvoiceDetail }) {
  const { state, issuedAt, paidAt, voidedAt, voidReason } = invoice;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isManager = useHasRole('manager');
  const formatDay = (instant: string) => formatDate(getCalendarDate(instant, invoice.timeZone));

  return (
    <>
      {voidedAt && voidReason && (
        <Notice
          tone="danger"
          icon={Ban}
          title={t('invoices.detail.voidedOn', { date: formatDay(voidedAt) })}
          message={voidReason}
        />
      )}
      <InvoiceSummaryCard invoice={invoice} state={state}>
        {issuedAt && <DetailRow label={t('invoices.summary.issued')} value={formatDay(issuedAt)} />}
        {paidAt && <DetailRow label={t('invoices.summary.paid')} value={formatDay(paidAt)} />}
        {isManager && state === 'issued' && <VoidInvoiceButton invoice={invoice} />}
      </InvoiceSummaryCard>
      <SectionTitle title={t('invoices.ticketCount', { count: invoice.ticketCount })} />
    </>
  );
}
