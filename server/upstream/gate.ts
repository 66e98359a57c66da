const MINUTE = 60_000;
const LONGEST_OWN_PAUSE = 60 * MINUTE;
const LONGEST_ASKED_PAUSE = 24 * 60 * MINUTE;

/** Decides whether one provider may be called now. */
interface Gate {
  /** Counts the call when it returns true. */
  admit(): boolean;
  refused(retryAfter: string | undefined): void;
  answered(): void;
}

/** Retry-After is a number of seconds or a date. */
function askedPause(retryAfter: string, now: number): number {
  const pause = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now;
  return Math.min(pause || 0, LONGEST_ASKED_PAUSE);
}

export function createGate(callsPerMinute: number, now: () => number): Gate {
  let minuteEnds = 0;
  let calls = 0;
  let pausedUntil = 0;
  let ownPause = 0;

  return {
    admit() {
      if (now() < pausedUntil) return false;
      if (now() >= minuteEnds) {
        minuteEnds = now() + MINUTE;
        calls = 0;
      }
      return ++calls <= callsPerMinute;
    },
    refused(retryAfter = '') {
      // Calls that were already under way when the first was refused do not double the pause again.
      if (now() >= pausedUntil) ownPause = Math.min(ownPause * 2 || MINUTE, LONGEST_OWN_PAUSE);
      pausedUntil = Math.max(pausedUntil, now() + Math.max(ownPause, askedPause(retryAfter, now())));
    },
    answered() {
      if (now() >= pausedUntil) ownPause = 0;
    },
  };
}
