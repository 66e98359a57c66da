import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Input } from '@/components/controls/Input';
import { InputRow } from '@/components/controls/InputRow';
import { useAnnouncement } from '@/device/announce';
import { matchSymbols, symbolMeant, type SymbolMatch } from '@/market/symbols/matchSymbols';
import { lookups, useMayConnect } from '@/state/market';
import type { Tone } from '@/theme/palette';
import { lookingUpText, quoteDateText, TICKER, unknownSymbolText } from '@/wording/ticker';
import { normalizeSymbol } from '@contract/symbol';

import { FieldNote } from './FieldNote';
import { inFieldOrder, useField, useScope } from './formScope';
import { SymbolMatches } from './SymbolMatches';
import { useQuoteLookup, type QuoteStatus } from './useQuoteLookup';

const LONGEST_SEARCH = 40;

/** The matches on the device, then the typed symbol itself if it is none of them. */
function offers(typed: string, known: readonly string[]): SymbolMatch[] {
  const matches = matchSymbols(typed, known);
  const symbol = normalizeSymbol(typed);
  return !symbol || matches.some((match) => match.symbol === symbol)
    ? matches
    : [...matches, { symbol, name: null }];
}

function statusNote(status: QuoteStatus): { text: string; tone: Tone } {
  if (status.state === 'filled') {
    return {
      text: quoteDateText(status.symbol, status.asOf, status.stale),
      tone: status.stale ? 'orange' : 'secondary',
    };
  }
  if (status.state === 'waiting') return { text: lookingUpText(status.symbol), tone: 'secondary' };
  return {
    text: status.state === 'unknown' ? unknownSymbolText(status.symbol) : TICKER.offline,
    tone: 'orange',
  };
}

export function TickerRow() {
  const scope = useScope();
  const { value: ticker, set } = useField<string | null>('ticker');
  const price = useField<string>('underlyingPrice').value;
  const mayConnect = useMayConnect();
  const [known, setKnown] = useState<string[]>([]);
  const [query, setQuery] = useState<string | null>(null);

  const searching = query !== null && query === ticker && query.trim() !== '';
  const { status, lookUp } = useQuoteLookup(searching ? null : (ticker ?? null));
  const matches = searching ? offers(query, known) : [];
  const pick = (symbol: string) => {
    setQuery(null);
    void lookUp(symbol);
  };

  const searchNote = !mayConnect ? TICKER.offline : matches.length === 0 ? TICKER.noMatch : null;
  const note = searching
    ? searchNote && { text: searchNote, tone: 'orange' as const }
    : status && status.symbol === ticker && status.price === price && statusNote(status);
  useAnnouncement(note ? note.text : '');
  const order = inFieldOrder(scope, 'ticker');

  return (
    <InputRow
      label={TICKER.label}
      hint={TICKER.hint}
      below={
        <>
          {matches.length > 0 && <SymbolMatches matches={matches} onPick={pick} />}
          {note && <FieldNote {...note} testID="result-quoteStatus" />}
        </>
      }>
      <Input
        {...order}
        name="ticker"
        align="right"
        label={TICKER.label}
        placeholder={TICKER.placeholder}
        value={ticker ?? ''}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => void lookups.knownSymbols().then(setKnown)}
        onChangeText={(text) => {
          set(text || null);
          setQuery(text);
        }}
        onSubmitEditing={() => {
          const symbol = symbolMeant(ticker ?? '', known);
          if (symbol) pick(symbol);
          order.onSubmitEditing();
        }}
        style={styles.input}
      />
    </InputRow>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
