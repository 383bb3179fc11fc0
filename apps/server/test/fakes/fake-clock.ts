import { milliseconds } from 'date-fns/milliseconds';
import type { Duration } from 'date-fns';

/** A clock that changes only when a test sets or advances it. */
export class FakeClock {
  private timeMs = Date.parse('2026-06-10T12:00:00Z');

  readonly now = () => new Date(this.timeMs);

  setTime(instant: Date | string) {
    this.timeMs = new Date(instant).getTime();
  }

  advanceTime(duration: Duration) {
    this.timeMs += milliseconds(duration);
  }
}
