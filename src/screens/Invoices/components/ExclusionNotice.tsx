import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Scale from 'lucide-react-native/icons/scale';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedRows } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { getScope, type InvoicePreview } from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import type { Schemas } from '@/services/api/client';

type Exclusion = Schemas['ExclusionOut'];

const ICONS = {
  to_review: ClipboardCheck,
  disputed: MessageSquareWarning,
  not_completed: Truck,
  no_rate: Banknote,
  no_tons: Scale,
};
const TICKET_VIEWS = {
  to_review: 'submitted',
  disputed: 'disputed',
  not_completed: 'open',
} as const;

/** Counts the tickets that the preview leaves out, and leads to the remedy for each reason. */
export function ExclusionNotice({ preview }: { preview: InvoicePreview }) {
  const { exclusions, projectId, fleetCompanyId, fleetLinkId } = preview;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function describeExclusion({ reason, ticketCount }: Exclusion): string {
    return t(`invoices.exclusion.reason.${reason}`, { count: ticketCount });
  }

  function openRemedy({ reason }: Exclusion): void {
    setIsOpen(false);
    if (reason === 'no_rate') return navigation.navigate('FleetDetail', { fleetLinkId });
    if (reason === 'no_tons') return navigation.navigate('InvoiceTons', getScope(preview));
    navigation.navigate('Tickets', {
      projectId,
      fleetCompanyId,
      view: TICKET_VIEWS[reason],
      startDate: preview.periodStart,
      endDate: preview.periodEnd,
    });
  }

  return (
    <>
      <Notice
        message={t('invoices.exclusion.notice', {
          count: exclusions.reduce((sum, { ticketCount }) => sum + ticketCount, 0),
          reasons: exclusions.map(describeExclusion).join(', '),
        })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('invoices.exclusion.title')} onClose={() => setIsOpen(false)}>
          <DividedRows>
            {exclusions.map((exclusion) => (
              <ListRow
                key={exclusion.reason}
                icon={ICONS[exclusion.reason]}
                tone="warning"
                title={describeExclusion(exclusion)}
                subtitle={t(`invoices.exclusion.remedy.${exclusion.reason}`, {
                  date: formatDate(exclusion.firstWorkDate),
                })}
                onPress={() => openRemedy(exclusion)}
              />
            ))}
          </DividedRows>
        </Sheet>
      )}
    </>
  );
}
