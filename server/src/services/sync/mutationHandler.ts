import type { MutationType, PayloadOf } from '../../domain/mutations';
import type { Device } from '../../models/Device';
import type { WriteContext } from '../context';

export interface MutationContext extends WriteContext {
  device: Device;
  /** When the user made the write; never later than `now`. */
  occurredAt: Date;
  /** True when the device's time was in the future and `occurredAt` was clamped. */
  hadFutureTime: boolean;
  offlineCreated: boolean;
}

export type MutationHandlers<Types extends MutationType> = {
  [Type in Types]: (context: MutationContext, payload: PayloadOf<Type>) => Promise<void>;
};
