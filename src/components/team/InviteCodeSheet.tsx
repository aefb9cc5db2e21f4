import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Column } from '@/components/shared/Layout';
import { Sheet } from '@/components/shared/Sheet';
import { formatInviteCode } from '@/domain/accounts';
import { useServices } from '@/hooks/useRuntime';
import { useUser } from '@/hooks/useSession';
import { describeError } from '@/i18n/describeError';
import { radius, spacing, tones } from '@/theme/theme';

interface SharedInvite {
  email: string;
  inviteCode: string;
}

/** An invite's code, and the button that shares it. */
export function InviteCode({ invite }: { invite: SharedInvite }) {
  const { t, i18n } = useTranslation();
  const { apiUrl, sharing } = useServices();
  const { company } = useUser();
  const code = formatInviteCode(invite.inviteCode);

  function shareInvite(): void {
    const url = `${apiUrl}/join/${invite.inviteCode}?locale=${i18n.language}`;
    sharing
      .shareText(
        t('settings.invite.shareText', { company: company.name, email: invite.email, code, url }),
      )
      .catch((error: unknown) => toast.error(describeError(error)));
  }

  return (
    <>
      <Column align="center" gap="xs" style={styles.box}>
        <AppText variant="label" color={tones.accent.color}>
          {t('auth.inviteCode')}
        </AppText>
        <AppText
          selectable
          variant="title"
          color={tones.accent.color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {code}
        </AppText>
      </Column>
      <AppText variant="caption" align="center">
        {t('settings.invite.codeHint')}
      </AppText>
      <Button icon={Share2} label={t('settings.invite.share')} onPress={shareInvite} />
    </>
  );
}

interface InviteCodeSheetProps {
  invite: SharedInvite;
  title?: string;
  onClose: () => void;
  /** Shown above the code. */
  children?: ReactNode;
}

export function InviteCodeSheet({ invite, title, onClose, children }: InviteCodeSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title ?? t('settings.invite.sentTitle')}
      subtitle={invite.email}
      onClose={onClose}
    >
      {children}
      <InviteCode invite={invite} />
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: tones.accent.tint },
  code: { letterSpacing: 3 },
});
