import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { Stat } from '@/components/shared/Details';
import { Row } from '@/components/shared/Layout';
import type { Invoice } from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import { useHasRole } from '@/hooks/useSession';
import type { Schemas } from '@/services/api/client';

/** The unpaid and paid sums, in one row per currency. */
export function InvoiceTotalsCard({ totals }: { totals: Schemas['InvoiceTotalOut'][] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const unpaidLabel = t(useHasRole('manager') ? 'invoices.list.toPay' : 'invoices.list.toReceive');
  const currencies = [...new Set(totals.map(({ currency }) => currency))];

  function formatTotal(state: Invoice['state'], currency: string): string {
    const total = totals.find((item) => item.state === state && item.currency === currency);
    return formatMoney(total?.totalCents ?? 0, currency);
  }

  return (
    <Card>
      {currencies.map((currency) => (
        <Row key={currency} align="flex-start">
          <Stat label={unpaidLabel} value={formatTotal('issued', currency)} />
          <Stat label={t('invoices.list.paid')} value={formatTotal('paid', currency)} />
        </Row>
      ))}
    </Card>
  );
}
