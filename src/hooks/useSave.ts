import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { describeError } from '@/i18n/describeError';
import { isTransientError } from '@/services/api/errors';

const RETRY_TOAST_DURATION_MS = 8000;

interface SaveOptions<Input, Result> {
  request: (input: Input) => Promise<Result>;
  onSuccess?: (result: Result, input: Input) => void;
  /** Return true when the error is shown elsewhere, such as beside a field. */
  onError?: (error: unknown, input: Input) => boolean | void;
}

/**
 * Runs a write. A second call is ignored while one is in flight, a failure shows a toast with
 * "Try again" where that may help, and every query is refetched afterwards.
 */
export function useSave<Input = void, Result = unknown>(options: SaveOptions<Input, Result>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isInFlight = useRef(false);

  const mutation = useMutation({
    mutationFn: (input: Input) => options.request(input),
    onSuccess: (result, input) => options.onSuccess?.(result, input),
    onError(error, input) {
      if (options.onError?.(error, input)) return;
      const retryOptions = {
        duration: RETRY_TOAST_DURATION_MS,
        action: { label: t('common.tryAgain'), onClick: () => save(input) },
      };
      toast.error(describeError(error), isTransientError(error) ? retryOptions : undefined);
    },
    onSettled(_result, error) {
      isInFlight.current = false;
      // A refusal often means that the screen's data is out of date.
      if (!isTransientError(error)) void queryClient.invalidateQueries();
    },
  });

  function save(input: Input): void {
    if (isInFlight.current) return;
    isInFlight.current = true;
    if (mutation.isError) toast.dismiss();
    mutation.mutate(input);
  }

  return { save, isSaving: mutation.isPending };
}
