import { useRef, useState } from 'react';

export interface AuthRequest<Input> {
  /** Never rejects. A call is ignored while an earlier one is in progress. */
  send: (input: Input) => Promise<void>;
  isPending: boolean;
  error: unknown;
}

/** The state of a request that is made before there is a session and its query client. */
export function useAuthRequest<Input>(
  request: (input: Input) => Promise<void>,
): AuthRequest<Input> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const isLocked = useRef(false);

  async function send(input: Input): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsPending(true);
    setError(null);
    const [outcome] = await Promise.allSettled([request(input)]);
    if (outcome.status === 'rejected') setError(outcome.reason);
    setIsPending(false);
    isLocked.current = false;
  }

  return { send, isPending, error };
}
