import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

import { UnsentWarning } from './UnsentWarning';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const isDriverMode = useSession((state) => state.isDriverMode);

  return (
    <ConfirmSheet
      title={t('settings.signOut.title')}
      message={t(isDriverMode ? 'settings.signOut.driverMessage' : 'settings.signOut.message')}
      confirmLabel={t('settings.signOut.action')}
      onConfirm={() => void session.signOut()}
      onClose={onClose}
    >
      <UnsentWarning consequence={t('settings.signOut.unsent')} />
    </ConfirmSheet>
  );
}
