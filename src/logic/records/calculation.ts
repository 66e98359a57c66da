import type { boxDefinition } from '../box/definition';
import type { rollDefinition } from '../roll/definition';
import type { sizingDefinition } from '../sizing/definition';
import type { StrategyId } from '../strategies/catalog';
import type { strategyDefinition } from '../strategies/definition';
import type { wheelDefinition } from '../wheel/definition';
import type { SavedBy } from './definition';

export const MAX_TITLE = 120;

export type StrategyContent = { kind: 'strategy'; strategy: StrategyId } & SavedBy<
  ReturnType<typeof strategyDefinition>
>;
export type WheelContent = { kind: 'strategy'; strategy: 'wheel' } & SavedBy<typeof wheelDefinition>;
export type RollContent = { kind: 'roll'; strategy: null } & SavedBy<typeof rollDefinition>;
export type BoxContent = { kind: 'box'; strategy: null } & SavedBy<typeof boxDefinition>;
export type SizingContent = { kind: 'sizing'; strategy: null } & SavedBy<typeof sizingDefinition>;

/** What a calculator hands over to be saved. */
export type Content = StrategyContent | WheelContent | RollContent | BoxContent | SizingContent;

export interface Identity {
  id: string;
  title: string;
  /** The title is the user's own, so an update keeps it. */
  named: boolean;
  createdAt: string;
  updatedAt: string;
  /** New with every change. */
  version: string;
  /** The versions that this one was made from, oldest first. A restore replaces only these. */
  supersedes: string[];
}

export type Calculation = Identity & Content;
export type WheelRecord = Identity & WheelContent;

/** Names a calculator and its route. */
export type CalculatorId = StrategyId | 'wheel' | 'roll' | 'box' | 'sizing';

type Kind = Pick<Content, 'kind' | 'strategy'>;

export const calculatorIdOf = ({ kind, strategy }: Kind) => (strategy ?? kind) as CalculatorId;

export const kindOf = (id: CalculatorId): Kind =>
  id === 'roll' || id === 'box' || id === 'sizing'
    ? { kind: id, strategy: null }
    : { kind: 'strategy', strategy: id };
