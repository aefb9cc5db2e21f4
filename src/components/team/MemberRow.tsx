import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconLine } from '@/components/shared/Details';
import { Column, Row } from '@/components/shared/Layout';
import { Sheet } from '@/components/shared/Sheet';
import { Touchable } from '@/components/shared/Touchable';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { useUser } from '@/hooks/useSession';
import type { Member } from '@/hooks/useTeam';
import { getData } from '@/services/api/client';
import { colors, spacing } from '@/theme/theme';

import { Avatar } from './Avatar';

function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const user = useUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = member;
  const { save, isSaving } = useSave({
    request: () =>
      getData(api.POST('/users/{user_id}/remove', { params: { path: { user_id: member.id } } })),
    onSuccess() {
      onClose();
      toast.success(t('settings.team.removed', { name }));
    },
  });

  if (isConfirming) {
    return (
      <ConfirmSheet
        isDestructive
        title={t('settings.team.removeTitle', { name })}
        message={t(`settings.team.removeMessage.${user.company.kind}`)}
        confirmLabel={t('settings.team.removeConfirm')}
        isLoading={isSaving}
        onConfirm={save}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} subtitle={t(`common.role.${member.role}`)} onClose={onClose}>
      <IconLine icon={Mail} text={member.email} />
      <IconLine icon={ShieldCheck} text={t(`settings.team.roleDescription.${member.role}`)} />
      {member.id !== user.id && (
        <Button
          variant="dangerTinted"
          icon={UserMinus}
          label={t('settings.team.remove')}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </Sheet>
  );
}

export function MemberRow({ member }: { member: Member }) {
  const { t } = useTranslation();
  const user = useUser();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)}>
        <Row gap="md" style={styles.row}>
          <Avatar name={member.name} />
          <Column fill>
            <AppText variant="bodyStrong">{member.name}</AppText>
            <AppText variant="caption">{t(`common.role.${member.role}`)}</AppText>
          </Column>
          {member.id === user.id ? (
            <Badge label={t('settings.team.you')} />
          ) : (
            <ChevronRight size={20} color={colors.textSecondary} />
          )}
        </Row>
      </Touchable>
      {isOpen && <MemberSheet member={member} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
