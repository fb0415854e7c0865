import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useId } from 'react';

/**
 * A mutation whose `mutate` does nothing while an earlier call is pending. A disabled button is not
 * enough, because a second tap can arrive before the re-render.
 */
export function useExclusiveMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });
  return {
    ...mutation,
    mutate: (...parameters) => {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...parameters);
    },
  };
}
