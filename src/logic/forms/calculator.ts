import type { FeeUnit } from './fees';
import type { Limits } from './limits';
import type { Problems } from './problem';

export interface Defaults {
  defaultFees: number;
  defaultFeeUnit: FeeUnit;
  defaultContracts: number;
}

export type Solved<Result> = { result: Result } | { problems: Problems };

export interface Answer<Inputs, Result> {
  inputs: Inputs;
  result: Result;
}

/** A form and its arithmetic. `Definition` adds what is stored and exported. */
export interface Calculator<Inputs, Result> {
  limits: Limits<Inputs>;
  blank(defaults: Defaults): Inputs;
  /** Checks the inputs against each other, then computes whatever the blanks allow. */
  solve(inputs: Inputs): Solved<Result>;
  /** The inputs without those that the app changes by itself, where it has any. */
  usersWork?(inputs: Inputs): object;
}

/** A default of no fees leaves the field empty, which also means none. */
export const startingTrade = ({ defaultFees, defaultFeeUnit, defaultContracts }: Defaults) => ({
  contracts: defaultContracts,
  fees: defaultFees || null,
  feeUnit: defaultFeeUnit,
});

export const hasProblems = (problems: Problems): boolean => Object.keys(problems).length > 0;
