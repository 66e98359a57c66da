import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import Papa from 'papaparse';

/** Recordings and reference data of third parties, kept beside the checkout and never committed. */
export const dataPath = (path: string) => resolve(__dirname, '../../shared/data', path);

export const readData = (path: string) => readFileSync(dataPath(path), 'utf8');

export const readTable = (path: string) =>
  Papa.parse<Record<string, string>>(readData(path), { header: true, skipEmptyLines: true }).data;
