import { v4 as uuidV4 } from 'uuid';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator: one seed always gives one sequence. */
export class Random {
  constructor(private state: number) {}

  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Both ends are included. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  /** Returns a whole number whose average over many calls is `mean`. */
  nextCount(mean: number): number {
    return Math.floor(mean * (0.6 + 0.8 * this.nextFraction()) + this.nextFraction());
  }

  nextId(): string {
    return uuidV4({ random: Uint8Array.from({ length: 16 }, () => this.nextInteger(0, 255)) });
  }

  pickOne<Value>(values: readonly Value[]): Value {
    const value = values[this.nextInteger(0, values.length - 1)];
    if (value === undefined) throw new Error('values is empty');
    return value;
  }

  pickWeighted<Value extends { weight: number }>(values: readonly Value[]): Value {
    return this.pickOne(values.flatMap((value) => Array<Value>(value.weight).fill(value)));
  }

  /** Returns at most `count` different values. */
  pickMany<Value>(values: readonly Value[], count: number): Value[] {
    const rankedValues = values.map((value) => ({ value, rank: this.nextFraction() }));
    return rankedValues
      .sort((first, second) => first.rank - second.rank)
      .slice(0, count)
      .map(({ value }) => value);
  }
}
