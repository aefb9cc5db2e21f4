import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData, type Schemas } from '@/services/api/client';

/** Closes an active project, or reopens a closed one. */
export function ProjectStatusButton({ project }: { project: Schemas['ProjectOut'] }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isConfirming, setIsConfirming] = useState(false);

  const { save, isSaving } = useSave({
    request: (action: 'close' | 'reopen') =>
      getData(
        api.POST(`/projects/{project_id}/${action}`, {
          params: { path: { project_id: project.id } },
        }),
      ),
    onSuccess(_project, action) {
      setIsConfirming(false);
      toast.success(t(`projects.${action}.done`));
    },
  });

  if (project.status === 'closed') {
    return (
      <Button
        variant="secondary"
        icon={ArchiveRestore}
        label={t('projects.reopen.action')}
        isLoading={isSaving}
        onPress={() => save('reopen')}
      />
    );
  }
  return (
    <>
      <Button
        variant="dangerTinted"
        icon={Archive}
        label={t('projects.close.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('projects.close.title', { name: project.name })}
          message={t('projects.close.message')}
          confirmLabel={t('projects.close.action')}
          isLoading={isSaving}
          onConfirm={() => save('close')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
