import type { ItemChangesInput, ItemInput } from '@domain/catalog/itemInputs';

import { useApi } from './ApiContext';
import { readData } from './client';
import { useApiMutation } from './useApiMutation';
import { useRetrySafePost, type RetrySafePost } from './useRetrySafePost';

export function useCreateItem(): RetrySafePost<ItemInput> {
  const api = useApi();
  return useRetrySafePost<ItemInput>((body) => readData(api.POST('/items', { body })));
}

export function useUpdateItem(): (update: ItemChangesInput & { id: string }) => Promise<unknown> {
  const api = useApi();
  return useApiMutation(({ id, ...body }: ItemChangesInput & { id: string }) =>
    api.PATCH('/items/{id}', { params: { path: { id } }, body }),
  ).mutateAsync;
}
