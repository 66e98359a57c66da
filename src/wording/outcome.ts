import type { Hue } from '@/theme/palette';

/** How an action ended, in words. */
export interface OutcomeText {
  text: string;
  tone: Hue;
}
