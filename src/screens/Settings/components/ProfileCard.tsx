import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconLine } from '@/components/shared/Details';
import { IconButton } from '@/components/shared/IconButton';
import { Column, Divider, Row } from '@/components/shared/Layout';
import { Sheet } from '@/components/shared/Sheet';
import { FormTextField } from '@/components/shared/TextField';
import { Avatar } from '@/components/team/Avatar';
import { nameSchema } from '@/domain/fieldSchemas';
import { useUser } from '@/hooks/useSession';

import { useProfileSave } from '../useProfileSave';

function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { name, email } = useUser();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name },
  });
  const { save, isSaving } = useProfileSave(onClose);
  const submit = handleSubmit((values) => save(values));

  return (
    <Sheet title={t('settings.profile.edit')} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('auth.signUp.name')}
        hint={t('settings.profile.emailHint', { email })}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common.save')} isLoading={isSaving} onPress={submit} />
    </Sheet>
  );
}

export function ProfileCard() {
  const { t } = useTranslation();
  const { name, email, role } = useUser();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar name={name} size="large" />
          <Column fill align="flex-start" gap="xs">
            <AppText variant="button">{name}</AppText>
            <Badge tone="accent" label={t(`common.role.${role}`)} />
          </Column>
          <IconButton
            variant="field"
            icon={Pencil}
            label={t('settings.profile.edit')}
            onPress={() => setIsEditing(true)}
          />
        </Row>
        <Divider />
        <IconLine icon={Mail} text={email} />
      </Card>
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
