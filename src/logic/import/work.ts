/** A long computation that can be paused. It yields how far it has come, from 0 to 1. */
export type Work<Result> = Generator<number, Result, void>;

/** Runs `work` as the stretch of a longer one that lies between two fractions. */
export function* stretch<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

/** Short enough that a tap is answered without a felt delay. */
const TURN_MS = 40;

/** Works in turns, and lets the screen draw between them. Null once `signal` has stopped it. */
export async function inTurns<Result>(
  work: Work<Result>,
  onProgress: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<Result | null> {
  let since = Date.now();
  while (!signal?.aborted) {
    const step = work.next();
    if (step.done) return step.value;
    if (Date.now() - since < TURN_MS) continue;
    onProgress(step.value);
    await new Promise((resume) => setTimeout(resume));
    since = Date.now();
  }
  return null;
}
