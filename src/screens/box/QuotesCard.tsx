import equal from 'fast-deep-equal';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RateCurve } from '@/components/charts/RateCurve';
import { Button } from '@/components/controls/Button';
import { Choice } from '@/components/controls/Choice';
import { InputRow } from '@/components/controls/InputRow';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { Table } from '@/components/results/Table';
import { pricedNow, type Now } from '@/logic/box/dating';
import { withoutQuote, withQuote, withQuoteFacts, withQuoteTaken } from '@/logic/box/edits';
import { MAX_QUOTES, type Strikes } from '@/logic/box/inputs';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import type { Format } from '@/logic/numbers/format';
import { SPACE } from '@/theme/measures';
import {
  quoteCurve,
  quoteNote,
  quoteRemovedText,
  quoteRows,
  QUOTES,
  quotesHeading,
  quoteTakenText,
  ratedQuotes,
  removeQuoteLabel,
} from '@/wording/box/quotes';
import type { BoxAnswer } from '@/wording/box/terms';
import { fieldName } from '@/wording/calculator';
import { writtenDate } from '@/wording/dates';

import { FieldMessage } from '../calculator/FieldMessage';
import { FieldNote } from '../calculator/FieldNote';
import { useScope } from '../calculator/formScope';
import { NumberInput } from '../calculator/NumberInput';
import { useLatest } from '../calculator/useLatest';
import { ExpirySheet } from './ExpirySheet';
import { change, type BoxProps, type BoxSession, type BoxValues } from './session';

interface RowProps {
  at: number;
  expiry: CalendarDate;
  note: string | undefined;
  now: Now;
  strikes: () => Strikes | null;
  edit: BoxSession['edit'];
}

const QuoteRow = memo(function QuoteRow({ at, expiry, note, now, strikes, edit }: RowProps) {
  const { getValues } = useScope();
  const path = `quotes.${at}.points`;
  const label = writtenDate(expiry);

  function noteFacts() {
    const { index, quotes } = getValues() as BoxValues;
    const noted = quotes[at]!;
    const facts = { priced: pricedNow(index, now), strikes: strikes() ?? noted.strikes };
    if (!equal(noted, { ...noted, ...facts })) edit((values) => withQuoteFacts(values, at, facts));
  }

  const below = (
    <>
      <FieldMessage path={path} />
      {note && <FieldNote text={note} tone="orange" testID={`note-${path}`} />}
    </>
  );
  return (
    <InputRow label={label} hint={QUOTES.unit} wide below={below}>
      <NumberInput path={path} label={fieldName(label, QUOTES.unit)} onType={noteFacts} />
      <Button
        name={`quotes.${at}.remove`}
        icon="close-circle-outline"
        iconOnly
        label={removeQuoteLabel(expiry)}
        onPress={() => change(edit, (values) => withoutQuote(values, expiry), quoteRemovedText(expiry))}
      />
    </InputRow>
  );
});

function Comparison({
  answer,
  edit,
  format,
}: {
  answer: BoxAnswer;
  edit: BoxSession['edit'];
  format: Format;
}) {
  const width = useCardWidth();
  const { inputs, result } = answer;
  const rated = ratedQuotes(result.quotes);
  if (!result.size) return <FieldNote text={QUOTES.needsStrikes} />;
  if (rated.length === 0) return null;

  const taken = rated.find(
    ({ expiry, points, otherStrikes }) =>
      !otherStrikes && expiry === inputs.expiry && result.points?.eq(points!),
  );
  const take = (expiry: CalendarDate) =>
    change(edit, (values) => withQuoteTaken(values, expiry, result, format), quoteTakenText(expiry));
  return (
    <View style={styles.comparison}>
      <RateCurve {...quoteCurve(rated, format)} format={format} width={width} />
      <Table columns={QUOTES.columns} rows={quoteRows(rated, format)} />
      <View>
        <Text variant="heading" tone="secondary">
          {QUOTES.take}
        </Text>
        <Choice
          name="quote"
          label={QUOTES.take}
          look="chips"
          options={rated.map(({ expiry }) => ({ value: expiry, label: writtenDate(expiry) }))}
          value={taken?.expiry ?? null}
          onChange={take}
        />
      </View>
    </View>
  );
}

export function QuotesCard({ session: { values, answer, edit }, now, format }: BoxProps) {
  const { index, quotes } = values;
  const [picking, setPicking] = useState(false);
  const drawn = useDeferredValue(answer);
  const drawnQuote = (expiry: CalendarDate) => drawn?.result.quotes.find((quote) => quote.expiry === expiry);
  const shown = answer?.result.strikes ?? null;
  const strikes = useLatest(shown);
  const any = quotes.length > 0;

  function picked(expiry: CalendarDate | null) {
    if (expiry) edit((current) => withQuote(current, expiry));
    setPicking(false);
  }

  return (
    <>
      <Card
        rows
        heading={any ? quotesHeading(shown, format) : undefined}
        note={any ? QUOTES.note : undefined}>
        {quotes.map(({ expiry }, at) => (
          <QuoteRow
            key={`${at} ${expiry}`}
            at={at}
            expiry={expiry}
            note={quoteNote(drawnQuote(expiry), format)}
            now={now}
            strikes={strikes}
            edit={edit}
          />
        ))}
        <View>
          {quotes.length < MAX_QUOTES && (
            <Button
              name="addQuote"
              icon="add-circle-outline"
              label={any ? QUOTES.add : QUOTES.first}
              onPress={() => setPicking(true)}
              style={styles.start}
            />
          )}
          {any && drawn && <Comparison answer={drawn} edit={edit} format={format} />}
        </View>
      </Card>
      {picking && (
        <ExpirySheet
          index={index}
          day={now.today}
          taken={quotes.map(({ expiry }) => expiry)}
          onDone={picked}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  start: { alignSelf: 'flex-start' },
  comparison: { paddingVertical: SPACE.m, gap: SPACE.m },
});
