import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { invalidatePaths } from '../../api/queryOptions';
import { createOfflineError, getErrorMessage } from '../../api/RequestError';
import { showErrorToast } from '../../utils/toasts';

/**
 * Wraps `useMutation`. A failure shows a toast, and puts the server's field errors on `form`. The
 * queries under the `invalidates` paths refetch after a failure too, because a refusal often means
 * that they are stale. `mutate` ignores a second call, such as a double tap, while one is pending,
 * unless `allowsConcurrentCalls` is set.
 */
export function useApiMutation({
  mutationFn,
  invalidates = [],
  form,
  onError,
  allowsConcurrentCalls = false,
  ...options
}) {
  const queryClient = useQueryClient();
  const isPendingRef = useRef(false);

  const mutation = useMutation({
    ...options,
    async mutationFn(variables) {
      if (!onlineManager.isOnline()) throw createOfflineError();
      return mutationFn(variables);
    },
    onError(error, ...otherArguments) {
      if (error.code === 'SESSION_CHANGED') return;
      showErrorToast(getErrorMessage(error));
      for (const [fieldName, message] of Object.entries(error.fields ?? {})) {
        form?.setError(fieldName, { message });
      }
      onError?.(error, ...otherArguments);
    },
    onSettled() {
      isPendingRef.current = false;
      invalidatePaths(queryClient, invalidates);
    },
  });

  function mutate(variables, callbacks) {
    if (isPendingRef.current && !allowsConcurrentCalls) return;
    isPendingRef.current = true;
    mutation.mutate(variables, callbacks);
  }

  return { ...mutation, mutate };
}
