import type { FieldRule } from './fields';

/** An input of exactly `number | null` is one that the user types. A number of the app's own is never null. */
type IsTyped<Value> = [Value, number | null] extends [number | null, Value] ? true : false;

/** The inputs with every typed number as its text. */
export type Typed<Inputs> = {
  [Key in keyof Inputs]: IsTyped<Inputs[Key]> extends true
    ? string
    : Inputs[Key] extends (infer Item extends object)[]
      ? Typed<Item>[]
      : Inputs[Key];
};

/** The rule of each typed number. A list has those of its items, in brackets. */
export type Limits<Inputs> = {
  [Key in keyof Inputs as IsTyped<Inputs[Key]> extends true ? Key : never]: FieldRule;
} & {
  [Key in keyof Inputs as Inputs[Key] extends object[] ? Key : never]?: Inputs[Key] extends (infer Item)[]
    ? [Limits<Item>]
    : never;
};

interface AnyLimits {
  [name: string]: FieldRule | [AnyLimits];
}

/** The rule of the field at a path such as "legs.0.strike". */
export function ruleAt(limits: object, path: string): FieldRule {
  const [name = '', , ...below] = path.split('.');
  const limit = (limits as AnyLimits)[name];
  if (!limit) throw new Error(`The field ${path} has no limits.`);
  return Array.isArray(limit) ? ruleAt(limit[0], below.join('.')) : limit;
}

/** A copy of the values with each typed number converted. One that they lack comes as undefined. */
export function mapNumbers<From>(
  limits: object,
  values: object,
  convert: (value: From | undefined, rule: FieldRule, path: string) => unknown,
  prefix = '',
): object {
  const copy: Record<string, unknown> = { ...values };
  for (const name in limits) {
    const limit = (limits as AnyLimits)[name]!;
    copy[name] = Array.isArray(limit)
      ? ((copy[name] ?? []) as object[]).map((item, at) =>
          mapNumbers(limit[0], item, convert, `${prefix}${name}.${at}.`),
        )
      : convert(copy[name] as From | undefined, limit, prefix + name);
  }
  return copy;
}
