import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconLine } from '@/components/shared/Details';
import { Column, Row } from '@/components/shared/Layout';
import { Notice } from '@/components/shared/Notice';
import { Touchable } from '@/components/shared/Touchable';
import { getCalendarDate } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import type { TicketDetail } from '@/hooks/useTickets';
import { tones } from '@/theme/theme';

import { describeFlag } from '../describeFlag';

const QR_CODE_SIZE = 88;

const SIGNATURE_APPEARANCES = {
  pending: { icon: Clock, color: tones.neutral.color },
  valid: { icon: CircleCheck, color: tones.success.color },
  altered: { icon: ShieldAlert, color: tones.danger.color },
  unverifiable: { icon: ShieldAlert, color: tones.danger.color },
};

function Verdict({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();

  function getVerdict() {
    const { status } = ticket.signature;
    if (status === 'altered' || status === 'unverifiable') {
      return { Icon: ShieldAlert, tone: tones.danger, title: t(`tickets.detail.${status}Title`) };
    }
    if (ticket.flags.length > 0) {
      const title = t('tickets.detail.flagCount', { count: ticket.flags.length });
      return { Icon: Flag, tone: tones.warning, title };
    }
    if (ticket.state === 'open') {
      return { Icon: Clock, tone: tones.neutral, title: t('tickets.detail.pendingChecks') };
    }
    return { Icon: ShieldCheck, tone: tones.success, title: t('tickets.verified') };
  }

  const { Icon, tone, title } = getVerdict();
  return (
    <Row>
      <Icon size={20} color={tone.color} />
      <Column fill>
        <AppText role="heading" variant="bodyStrong" color={tone.color}>
          {title}
        </AppText>
      </Column>
    </Row>
  );
}

/** Each flag and passed check in plain words, the signature's status and the QR code. */
export function ChecksCard({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, signedAt, isCorrected } = ticket.signature;
  const siteNames = { loadSite: ticket.loadSiteName, dumpSite: ticket.dumpSiteName };
  const isSignedOnWorkDate =
    !!signedAt && getCalendarDate(signedAt, ticket.timeZone) === ticket.workDate;
  const formatSigningTime = isSignedOnWorkDate ? format.formatTime : format.formatDateTime;
  const signatureText = t(
    `tickets.signature.${status === 'valid' && isCorrected ? 'corrected' : status}`,
    {
      time: signedAt ? formatSigningTime(signedAt, ticket.timeZone) : '',
    },
  );

  return (
    <Card>
      <Verdict ticket={ticket} />
      {ticket.flags.length > 0 && (
        <Column gap="xs">
          {ticket.flags.map((flag, index) => (
            <Notice key={index} icon={Flag} message={describeFlag(flag, t, format)} />
          ))}
        </Column>
      )}
      <Row gap="md" align="flex-start">
        <Column fill gap="xs">
          {ticket.passedChecks.map((check) => (
            <IconLine
              key={check}
              {...SIGNATURE_APPEARANCES.valid}
              text={t(`tickets.check.${check}`, siteNames)}
            />
          ))}
          <IconLine {...SIGNATURE_APPEARANCES[status]} text={signatureText} />
        </Column>
        <Touchable
          role="link"
          aria-label={t('tickets.detail.qrCode')}
          onPress={() => Linking.openURL(ticket.verificationUrl)}
        >
          <Column gap="xs" align="center">
            <QRCode value={ticket.verificationUrl} size={QR_CODE_SIZE} ecl="L" />
            <AppText variant="small">{t('tickets.detail.scanToCheck')}</AppText>
          </Column>
        </Touchable>
      </Row>
    </Card>
  );
}
