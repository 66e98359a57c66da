import type { Format } from '@/logic/numbers/format';
import type { Books } from '@/logic/wheel/books';
import { MAX_CYCLES } from '@/logic/wheel/inputs';
import { standingOf } from '@/logic/wheel/trades';

import { counted } from '../counts';
import { present } from '../report';
import { standingText } from './rows';

export const TIMELINE = {
  heading: 'Timeline',
  empty: 'Add each premium as a cycle, or start with the put that you sold.',
  addCycle: 'Add cycle',
  open: 'Open now',

  more: 'More',
  compareRoll: 'Compare rolling with holding',
  fewer: 'Hide the earlier entries',
};

export const timelineHeading = (number: number, of: number): string =>
  of > 1 ? `${TIMELINE.heading}, wheel ${number} of ${of}` : TIMELINE.heading;

export const earlierText = (count: number, format: Format): string =>
  `Show ${format.number(count)} earlier entries`;

/** Heads a linked wheel: the one before it, and the standing that it takes over. */
export const carriedWords = (from: number, books: Books, format: Format) => ({
  title: `Carried over from wheel ${from}`,
  detail: present(
    `A wheel holds up to ${MAX_CYCLES} cycles`,
    counted(books.shares, 'share', format),
    standingText(standingOf(books), format),
  ).join(' · '),
});

export const continuesText = (number: number): string => `Continues in wheel ${number}`;

export const elsewhereText = (index: number, message: string): string => `Entry ${index + 1}: ${message}`;
