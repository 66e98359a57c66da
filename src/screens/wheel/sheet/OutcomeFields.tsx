import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/controls/Choice';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { heldFromTheStart } from '@/logic/wheel/basis';
import { typedShares } from '@/logic/wheel/typedOutcomes';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { CALCULATOR, FIELDS } from '@/wording/calculator';
import { allText, ENTRY_FIELDS, LOT, OVERLAP } from '@/wording/wheel/entries';

import { ChoiceField } from '../../calculator/ChoiceField';
import { ProblemsContext, useScope } from '../../calculator/formScope';
import { NumberRow } from '../../calculator/NumberRow';
import { nameOf } from '../fieldNames';
import { OutcomeDate } from './OutcomeDate';
import { outcomePath, type OutcomePlace } from './place';

interface Props extends OutcomePlace {
  heading?: string;
  /** The choice of outcome, where the step that opened the sheet has not made it. */
  kindChoice?: ReactNode;
  /** In place of the outcome's usual date. */
  dateRow?: ReactNode;
}

function Question({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.question}>
      <Text variant="label">{label}</Text>
      {children}
    </View>
  );
}

/** How some of a cycle's contracts ended. */
export function OutcomeFields({ heading, kindChoice, dateRow, ...place }: Props) {
  const { setValue } = useScope();
  const problems = useContext(ProblemsContext);
  const { values, index, at } = place;
  const entry = values.cycles[index]!;
  const count = typedShares(entry, values.contracts, format.separators).counts[at] ?? 0;
  const { kind, after, date } = entry.outcomes[at]!;
  const path = outcomePath(place);
  const field = <Name extends string>(name: Name) => ({
    path: `${path}.${name}` as const,
    name: nameOf(`${path}.${name}`),
  });
  // A field that this kind does not use stays in sight while it is invalid, since it blocks the results.
  const shows = (name: string, inUse: boolean) => inUse || `${path}.${name}` in problems;
  const basisInDoubt = values.costBasis !== '' && !heldFromTheStart(values.cycles);
  const next = values.cycles[index + 1];

  return (
    <Card rows heading={heading}>
      {kindChoice}
      {shows('buyback', kind === 'boughtBack') && (
        <NumberRow {...field('buyback')} {...ENTRY_FIELDS.buyback} />
      )}
      {kind === 'assigned' && entry.type === 'put' && basisInDoubt && (
        <Question label={LOT.label}>
          <ChoiceField {...field('lot')} look="chips" {...LOT} />
        </Question>
      )}
      <NumberRow {...field('contracts')} {...FIELDS.contracts} placeholder={allText(count, format)} />
      {shows('fees', kind === 'boughtBack' || kind === 'assigned') && (
        <NumberRow {...field('fees')} {...FIELDS.fees} placeholder={CALCULATOR.none} />
      )}
      {dateRow ?? <OutcomeDate {...place} />}
      {kindChoice && kind !== 'open' && next && !(date && next.date) && (
        <Question label={OVERLAP.label}>
          <Choice
            name={field('after').name}
            {...OVERLAP}
            value={
              after != null && values.cycles.slice(index + 1).some(({ key }) => key <= after)
                ? 'after'
                : 'before'
            }
            onChange={(order) => setValue(field('after').path, order === 'after' ? next.key : null)}
          />
        </Question>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ question: { gap: SPACE.s, paddingVertical: SPACE.m } });
