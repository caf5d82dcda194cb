import type { Scenario } from './scenario';

/** `token` is absent for a visitor, and `deviceId` for anyone who is not staff. */
export interface Caller {
  token?: string;
  userId?: string;
  deviceId?: string;
}

export interface ApiRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Pushed in place of `body`, from the caller's device. */
  mutation?: object;
  /** Replaces the caller's token, for a request that ends its own session. */
  token?: string;
}

export type RequestBuilders = Record<
  string,
  (scenario: Scenario, caller: Caller) => ApiRequest | Promise<ApiRequest>
>;
