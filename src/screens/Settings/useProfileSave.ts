import { useRuntime } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { getData, type Schemas } from '@/services/api/client';

export function useProfileSave(onSaved?: () => void) {
  const { session } = useRuntime();
  return useSave({
    request: (body: Schemas['UserUpdate']) =>
      getData(session.api.PATCH('/me', { body })).then(session.updateUser),
    onSuccess: onSaved,
  });
}
