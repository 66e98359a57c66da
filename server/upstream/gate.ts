const MINUTE = 60_000;
const LONGEST_OWN_PAUSE = 60 * MINUTE;
const LONGEST_ASKED_PAUSE = 24 * 60 * MINUTE;
/** A caller may take this much of what the others have left of a minute's cap, so some is left for the next. */
const CALLER_SHARE = 3 / 4;

/** Decides whether one provider may be called now. */
interface Gate {
  /** The milliseconds to wait. At 0 the call is admitted, and counted. */
  admit(caller: string): number;
  /** The milliseconds for which the provider now rests. */
  refused(retryAfter: string | undefined): number;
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
  // Only admitted calls are entered, so it never outgrows the cap.
  const callsBy = new Map<string, number>();
  let pausedUntil = 0;
  let ownPause = 0;

  return {
    admit(caller) {
      const time = now();
      if (time < pausedUntil) return pausedUntil - time;
      if (time >= minuteEnds) {
        minuteEnds = time + MINUTE;
        calls = 0;
        callsBy.clear();
      }
      const own = callsBy.get(caller) ?? 0;
      const share = Math.max(Math.floor((callsPerMinute - (calls - own)) * CALLER_SHARE), 1);
      if (calls >= callsPerMinute || own >= share) return minuteEnds - time;
      calls += 1;
      callsBy.set(caller, own + 1);
      return 0;
    },
    refused(retryAfter = '') {
      // Calls that were already under way when the first was refused do not double the pause again.
      if (now() >= pausedUntil) ownPause = Math.min(ownPause * 2 || MINUTE, LONGEST_OWN_PAUSE);
      pausedUntil = Math.max(pausedUntil, now() + Math.max(ownPause, askedPause(retryAfter, now())));
      return pausedUntil - now();
    },
    answered() {
      if (now() >= pausedUntil) ownPause = 0;
    },
  };
}
