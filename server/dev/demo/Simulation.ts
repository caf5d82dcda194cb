import { addMinutes } from 'date-fns';

import { fromWallClockTime, toBusinessDate } from '../../src/domain/dates';
import type { MutationType, PayloadOf } from '../../src/domain/mutations';
import type { Device } from '../../src/models/Device';
import type { Actor, WriteContext } from '../../src/services/context';
import { executeMutation } from '../../src/services/sync/applyMutation';
import { Random } from './Random';

export const TIME_ZONE = 'Asia/Jakarta';

const SEED = 20_240_611;

export interface DemoUser {
  actor: Actor;
  device: Device;
}

interface ScheduledEvent {
  time: Date;
  run: () => Promise<void>;
}

export function toInstant(date: string, timeOfDay: string): Date {
  return fromWallClockTime(`${date}T${timeOfDay}`, TIME_ZONE);
}

/** Runs scheduled events in time order through the real services, up to the present. */
export class Simulation {
  readonly random = new Random(SEED);
  readonly endTime: Date;
  readonly today: string;
  private readonly events: ScheduledEvent[] = [];

  constructor(
    private readonly context: WriteContext,
    public time: Date,
  ) {
    this.endTime = context.now;
    this.today = toBusinessDate(context.now, TIME_ZONE);
  }

  getDate(): string {
    return toBusinessDate(this.time, TIME_ZONE);
  }

  /** The context in which `user` calls a service at the simulated time. */
  getContext({ actor }: Pick<DemoUser, 'actor'>): WriteContext {
    return { ...this.context, actor, now: this.time };
  }

  pushMutation<Type extends MutationType>(
    user: DemoUser,
    type: Type,
    payload: PayloadOf<Type>,
    { offlineCreated } = { offlineCreated: false },
  ): Promise<void> {
    const envelope = {
      id: this.random.nextId(),
      createdAt: this.time.toISOString(),
      offlineCreated,
    };
    return executeMutation(this.getContext(user), user.device, { ...envelope, type, payload });
  }

  /** An event after the present never runs, which leaves today's work in progress. */
  scheduleAt(time: Date, run: () => Promise<void>): void {
    if (time > this.endTime) return;
    const laterIndex = this.events.findIndex((event) => event.time > time);
    this.events.splice(laterIndex < 0 ? this.events.length : laterIndex, 0, { time, run });
  }

  scheduleIn(minutes: number, run: () => Promise<void>): void {
    this.scheduleAt(addMinutes(this.time, minutes), run);
  }

  async runEvents(): Promise<void> {
    for (let event = this.events.shift(); event; event = this.events.shift()) {
      this.time = event.time;
      await event.run();
    }
  }
}
