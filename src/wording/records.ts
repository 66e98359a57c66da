import type { Format } from '@/logic/numbers/format';
import { MAX_TITLE, type Content } from '@/logic/records/calculation';

import { BOX_RECORD } from './box/record';
import type { RecordWords } from './recordWords';
import { ROLL_RECORD } from './roll/record';
import { SIZING_RECORD } from './sizing/record';
import { STRATEGY_RECORD } from './strategies/record';
import { WHEEL_RECORD } from './wheel/record';

type Unsolved = Pick<Content, 'kind' | 'strategy' | 'inputs'>;

const BY_KIND = { strategy: STRATEGY_RECORD, roll: ROLL_RECORD, box: BOX_RECORD, sizing: SIZING_RECORD };

const wordsFor = ({ kind, strategy }: Unsolved) =>
  (strategy === 'wheel' ? WHEEL_RECORD : BY_KIND[kind]) as RecordWords<Unsolved>;

export const calculatorName = (content: Unsolved): string => wordsFor(content).name(content);

export const defaultTitle = (content: Unsolved, format: Format): string =>
  wordsFor(content).title(content, format).slice(0, MAX_TITLE);

export const keyFigure = (content: Content, format: Format) => wordsFor(content).keyFigure(content, format);

const FROM_BACKUP = ' (from backup)';

/** For the backup's version of a record that was changed on both sides. */
export const titleOfCopy = (title: string): string =>
  title.endsWith(FROM_BACKUP) ? title : title.slice(0, MAX_TITLE - FROM_BACKUP.length) + FROM_BACKUP;
