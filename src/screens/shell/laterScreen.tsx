import type { ComponentType } from 'react';

import * as laterScreens from '../laterScreens';

const later = { ...laterScreens };

export type Later = typeof later;
export type ScreenName = Exclude<keyof Later, 'desk' | 'loadWork'>;

/** A route's screen. A phone has them all from the start; the web twin fetches them after the first. */
export const laterScreen = (name: ScreenName): ComponentType => later[name];

/** For a part of the first screen that may come later. Null until it has. */
export const useLater = (): Later | null => later;

/** What the first screen waits for. Never rejects. */
export const prepareScreens = (): Promise<void> => later.loadWork();

/** Null when the later screens cannot be had. */
export const loadLater = async (): Promise<Later | null> => later;
