import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateInputRow } from '@/components/controls/DateInputRow';
import { Fold } from '@/components/controls/Fold';
import { Card } from '@/components/layout/Card';
import { withTradeDate } from '@/logic/box/edits';
import type { BoxInputs as Inputs } from '@/logic/box/inputs';
import { sizedByAmount } from '@/logic/box/ticket';
import { SPACE } from '@/theme/measures';
import {
  amountField,
  BOX,
  BOX_CHOICES,
  BOX_FIELDS,
  feesNote,
  indexHeading,
  sizeSummary,
} from '@/wording/box/screen';
import { CALCULATOR, FIELDS } from '@/wording/calculator';
import { problemText } from '@/wording/problems';

import { ChoiceField } from '../calculator/ChoiceField';
import { FeesRow } from '../calculator/FeesRow';
import { NumberRow } from '../calculator/NumberRow';
import { PriceRows } from './PriceRows';
import type { BoxProps } from './session';
import { TermRows } from './TermRows';

function TradeDateRow({ session: { edit, problems }, dating, format }: BoxProps) {
  const fixed = dating.kind === 'chosen' || dating.kind === 'saved';
  return (
    <DateInputRow
      name="tradeDate"
      {...BOX_FIELDS.tradeDate}
      value={fixed ? dating.date : null}
      clearable={dating.kind === 'chosen'}
      error={problems.tradeDate && problemText(problems.tradeDate, format)}
      onChange={(date) => edit(() => withTradeDate(date, dating))}
    />
  );
}

export function BoxInputs(props: BoxProps) {
  const { session, dating, now, format } = props;
  const { values, inputs, problems, answer, scope, edit } = session;
  const { index, expiry } = values;
  const inverse = values.mode === 'inverse';
  const [unfolded, setUnfolded] = useState(false);
  const folded = ['contracts', 'fees', 'tradeDate', ...(inverse ? [] : ['amountWanted'])];
  if (!unfolded && folded.some((path) => path in problems)) setUnfolded(true);

  const ticket = answer?.result.loan?.ticket;
  // With a target, a blank strike is the app's to choose.
  const chosenStrike = (name: 'lowK' | 'highK', at: 0 | 1) =>
    !inverse || values[name] !== '' ? undefined : ticket ? format.number(ticket.strikes[at]) : BOX.autoStrike;
  const needed =
    ticket && sizedByAmount(inputs) && !problems.contracts ? format.number(ticket.contracts) : undefined;
  const sizeBy = (by: Inputs['sizeBy']) => scope.getValues('sizeBy') !== by && scope.setValue('sizeBy', by);
  const amount = (
    <NumberRow
      path="amountWanted"
      {...amountField(format)}
      placeholder={CALCULATOR.optional}
      onType={() => sizeBy('amount')}
    />
  );

  return (
    <Card rows heading={indexHeading(index, format)}>
      {inverse && (
        <View>
          <ChoiceField path="side" {...BOX_CHOICES.side} style={styles.first} />
          {amount}
        </View>
      )}
      <NumberRow path="lowK" {...BOX_FIELDS.lowK} placeholder={chosenStrike('lowK', 0)} />
      <NumberRow path="highK" {...BOX_FIELDS.highK} placeholder={chosenStrike('highK', 1)} />
      <TermRows
        index={index}
        expiry={expiry}
        tradeDate={problems.tradeDate ? now.today : dating.date}
        edit={edit}
      />
      <PriceRows {...props} />
      <Fold
        name="moreInputs"
        label={answer ? sizeSummary(answer, format) : BOX.moreInputs}
        open={unfolded}
        onToggle={() => setUnfolded(!unfolded)}
      />
      {unfolded && (
        <NumberRow
          path="contracts"
          {...FIELDS.contracts}
          placeholder="1"
          derived={needed}
          onType={() => sizeBy('contracts')}
        />
      )}
      {unfolded && <FeesRow note={answer ? feesNote(answer, format) : undefined} />}
      {unfolded && !inverse && amount}
      {unfolded && <TradeDateRow {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({ first: { marginTop: SPACE.l, marginBottom: SPACE.xs } });
