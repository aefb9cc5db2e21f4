import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet } from '@/components/shared/DateField';
import { SectionTitle } from '@/components/shared/Details';
import { IconButton } from '@/components/shared/IconButton';
import { getVisibleData } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { getDeviceTimeZone, type DateRange } from '@/domain/dates';
import { getPeriod, type InvoiceScope } from '@/domain/invoices';
import { useInvoicePreview } from '@/hooks/useInvoices';

import { DeleteDraftButton } from './components/DeleteDraftButton';
import { InvoiceLineList } from './components/InvoiceLineList';
import { InvoiceSummaryCard } from './components/InvoiceSummaryCard';
import { PreviewActions } from './components/PreviewActions';
import { PreviewNotices } from './components/PreviewNotices';

export function InvoicePreviewScreen({
  route: { params: scope },
}: StaticScreenProps<InvoiceScope>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickingPeriod, setIsPickingPeriod] = useState(false);
  const query = useInvoicePreview(scope);
  const preview = getVisibleData(query);

  function setPeriod({ start, end }: DateRange): void {
    navigation.dispatch(CommonActions.setParams({ periodStart: start, periodEnd: end }));
  }

  return (
    <Screen
      title={t('invoices.preview.title')}
      subtitle={preview?.projectName}
      isScrollable={false}
      actions={
        <>
          {preview?.draftId && <DeleteDraftButton draftId={preview.draftId} />}
          <IconButton
            icon={CalendarDays}
            label={t('invoices.preview.changePeriod')}
            onPress={() => setIsPickingPeriod(true)}
          />
        </>
      }
      footer={preview && <PreviewActions key={JSON.stringify(scope)} preview={preview} />}
    >
      <InvoiceLineList
        query={query}
        header={
          preview && (
            <>
              <InvoiceSummaryCard invoice={preview} state="draft" />
              <PreviewNotices preview={preview} onPeriodChange={setPeriod} />
              {preview.ticketCount > 0 && (
                <SectionTitle title={t('invoices.approvedCount', { count: preview.ticketCount })} />
              )}
            </>
          )
        }
      />
      {isPickingPeriod && (
        <DateRangeSheet
          title={t('invoices.form.period')}
          value={getPeriod(scope)}
          timeZone={preview?.timeZone ?? getDeviceTimeZone()}
          onChange={setPeriod}
          onClose={() => setIsPickingPeriod(false)}
        />
      )}
    </Screen>
  );
}
