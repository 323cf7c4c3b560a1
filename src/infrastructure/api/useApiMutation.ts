import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { ApiClient } from './ApiConnection';
import { unwrapResponse, useApi } from './client';

/** A write that stays pending until the queries under `affectedKey` show its result. */
export function useApiMutation<Variables, Data>(
  affectedKey: QueryKey,
  sendRequest: (api: ApiClient, variables: Variables) => Promise<{ data?: Data }>,
): UseMutationResult<Data, Error, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => unwrapResponse(sendRequest(api, variables)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: affectedKey }),
  });
}
