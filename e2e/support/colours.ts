import type { Locator } from 'playwright-core';

export const [DARK_PAGE, LIGHT_PAGE] = ['rgb(0, 0, 0)', 'rgb(242, 242, 247)'];

const channels = (colour: string) => (colour.match(/[\d.]+/g) ?? []).slice(0, 3).map(Number);

export const isPale = (colour: string) => Math.min(...channels(colour)) > 128;

export const styleOf = (element: Locator, property: string) =>
  element.evaluate((node, name) => getComputedStyle(node).getPropertyValue(name), property);

/** Whether an element's text, or another of its colours, is plainly red or green. */
export async function hueOf(element: Locator, property = 'color') {
  const [red = 0, green = 0, blue = 0] = channels(await styleOf(element, property));
  if (red > 2 * Math.max(green, blue)) return 'red';
  return green > 2 * Math.max(red, blue) ? 'green' : 'other';
}
