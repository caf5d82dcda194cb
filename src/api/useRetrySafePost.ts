import { ConflictError } from '@domain/errors';
import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { isConnectionError } from './client';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';

export type RetrySafePost<Body> = (body: Omit<Body, 'id'>) => Promise<string>;

/**
 * Sends every attempt with the same id, so that a retry posts once. If an attempt whose answer was
 * lost turns out to be the posted one and the user has edited since, this rejects instead of
 * reporting those edits as saved. It resolves with the id.
 */
export function useRetrySafePost<Body>(
  sendRequest: (body: Omit<Body, 'id'> & { id: string }) => Promise<Schemas['PostingResponse']>,
): RetrySafePost<Body> {
  const [id] = useState(() => createUuid());
  const unansweredBodies = useRef<string[]>([]);
  const { mutateAsync } = useApiMutation(sendRequest);

  return async (body) => {
    const bodyText = JSON.stringify(body);
    const { isReplay } = await mutateAsync({ ...body, id }).catch((error: unknown) => {
      if (isConnectionError(error)) unansweredBodies.current.push(bodyText);
      throw error;
    });
    if (isReplay && unansweredBodies.current.some((text) => text !== bodyText)) {
      throw new ConflictError('earlier_attempt_saved', `id ${id} was posted with another body`);
    }
    return id;
  };
}
