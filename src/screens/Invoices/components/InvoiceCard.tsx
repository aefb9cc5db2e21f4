import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconLine } from '@/components/shared/Details';
import { Column, Row } from '@/components/shared/Layout';
import { getPeriod, getScope, type Invoice } from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import { useHasRole } from '@/hooks/useSession';
import { joinDetails } from '@/i18n/formatter';
import { colors } from '@/theme/theme';

import { InvoiceStateBadge } from './InvoiceStateBadge';

export function InvoiceCard({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney } = useFormat();
  const navigation = useNavigation();
  const isManager = useHasRole('manager');

  function openInvoice(): void {
    if (invoice.state === 'draft') navigation.navigate('InvoicePreview', getScope(invoice));
    else navigation.navigate('InvoiceDetail', { invoiceId: invoice.id });
  }

  return (
    <Card onPress={openInvoice}>
      <Row align="flex-start">
        <Column fill>
          <AppText variant="heading" style={invoice.state === 'void' && styles.voidTotal}>
            {formatMoney(invoice.totalCents, invoice.currency)}
          </AppText>
          <AppText variant="caption">
            {joinDetails(invoice.number, t('invoices.ticketCount', { count: invoice.ticketCount }))}
          </AppText>
        </Column>
        <InvoiceStateBadge state={invoice.state} />
      </Row>
      <Column gap="xs">
        {isManager ? (
          <IconLine icon={Truck} text={invoice.fleetName} />
        ) : (
          <IconLine icon={Building2} text={invoice.contractorName} />
        )}
        <IconLine icon={HardHat} text={invoice.projectName} />
        <IconLine icon={CalendarDays} text={formatDateRange(getPeriod(invoice))} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  voidTotal: { color: colors.textSecondary, textDecorationLine: 'line-through' },
});
