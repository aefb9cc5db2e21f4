import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import { useRef } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { ErrorState } from '@/components/shared/ErrorState';
import { Divider } from '@/components/shared/Layout';
import { Notice } from '@/components/shared/Notice';
import { OptionRow } from '@/components/shared/OptionRow';
import { Screen } from '@/components/shared/Screen';
import { FormTextField } from '@/components/shared/TextField';
import {
  countCharacters,
  MAX_MESSAGE_LENGTH,
  messageSchema,
  type MessageValues,
} from '@/domain/messages';
import { useBroadcastAudience } from '@/hooks/useBroadcasts';
import { useOpenProjectScreen } from '@/hooks/useProjectNavigation';
import { useProject } from '@/hooks/useProjects';
import { useApi, useServices } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData } from '@/services/api/client';
import { isTransientError } from '@/services/api/errors';

function AudienceNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return <Notice message={t('messages.composer.noAudience')} />;
  return <Notice tone="accent" icon={Users} message={t('messages.composer.audience', { count })} />;
}

export function MessageComposerScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const api = useApi();
  const { createId } = useServices();
  const openProjectScreen = useOpenProjectScreen();
  const project = useProject(projectId).data;
  const audience = useBroadcastAudience(projectId);
  const { control, handleSubmit, formState } = useForm<MessageValues>({
    resolver: zodResolver(messageSchema),
    defaultValues: { text: '', urgent: false },
  });
  const [text, isUrgent] = useWatch({ control, name: ['text', 'urgent'] });
  // A retry keeps its id and makes one broadcast. An edited message must not be taken for a retry.
  const idsByContent = useRef<Record<string, string>>({});

  const { save, isSaving } = useSave({
    request: (values: MessageValues) => {
      const id = (idsByContent.current[JSON.stringify(values)] ??= createId());
      return getData(api.POST('/broadcasts', { body: { ...values, id, projectId } }));
    },
    onSuccess: () => openProjectScreen('ProjectMessages', projectId),
  });

  const header = { title: t('messages.composer.title'), subtitle: project?.name };
  if (audience.error && !isTransientError(audience.error)) {
    return (
      <Screen {...header}>
        <ErrorState error={audience.error} onRetry={() => void audience.refetch()} />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <Button
          fill
          icon={isUrgent ? Siren : Send}
          variant={isUrgent ? 'danger' : 'primary'}
          label={t(isUrgent ? 'messages.composer.sendUrgent' : 'messages.composer.send')}
          isLoading={isSaving}
          onPress={handleSubmit(save)}
        />
      }
    >
      {audience.data && <AudienceNotice count={audience.data.recipientCount} />}
      <Card>
        <FormTextField
          multiline
          autoFocus
          control={control}
          name="text"
          label={t('messages.composer.text')}
          placeholder={t('messages.composer.placeholder')}
          hint={t('messages.composer.length', {
            length: countCharacters(text),
            maxLength: MAX_MESSAGE_LENGTH,
          })}
        />
        <Divider />
        <Controller
          control={control}
          name="urgent"
          render={({ field }) => (
            <OptionRow
              role="checkbox"
              label={t('messages.urgent')}
              description={t('messages.composer.urgentHint')}
              isChecked={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          )}
        />
      </Card>
      <DiscardGuard hasUnsavedInput={formState.isDirty && !isSaving} />
    </Screen>
  );
}
