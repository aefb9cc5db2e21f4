import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useGoBack } from '@/hooks/useGoBack';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData } from '@/services/api/client';

export function useRedeemInvite(onError?: (error: unknown) => boolean) {
  const { t } = useTranslation();
  const api = useApi();
  const goBack = useGoBack();
  return useSave({
    request: (inviteCode: string) => getData(api.POST('/invites/redeem', { body: { inviteCode } })),
    onSuccess({ companyName }) {
      toast.success(t('settings.join.joinedTitle', { company: companyName }));
      goBack();
    },
    onError,
  });
}
