import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Backend } from '../services/backend';
import { AppError } from '../utils/app-error';
import { useRuntime } from './use-runtime';

export type Action<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

/** A change on the server. Offline it fails at once. */
export function useAction<Input = void, Result = void>(
  run: (backend: Backend, input: Input) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Input>, 'mutationFn'>,
): Action<Input, Result> {
  const { backend, network } = useRuntime();
  return useMutation({
    ...options,
    mutationFn: async (input) => {
      if (!network.getState().isOnline) throw new AppError('offline');
      return run(backend, input);
    },
  });
}
