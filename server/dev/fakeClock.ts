import type { Clock } from '../src/adapters/clock.js';
import { addMilliseconds } from '../src/common/dates.js';

/** A clock that moves only when it is set or advanced. */
export class FakeClock implements Clock {
  private currentTime = new Date();

  now(): Date {
    return this.currentTime;
  }

  setTime(time: Date | string): void {
    this.currentTime = new Date(time);
  }

  advanceTime(durationMs: number): void {
    this.currentTime = addMilliseconds(this.currentTime, durationMs);
  }
}
