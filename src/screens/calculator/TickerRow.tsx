import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Input } from '@/components/controls/Input';
import { InputRow } from '@/components/controls/InputRow';
import { useAnnouncement } from '@/device/announce';
import { useToday } from '@/device/today';
import { matchSymbols, symbolMeant, type SymbolMatch } from '@/market/symbols/matchSymbols';
import { lookups, useBarrier } from '@/state/market';
import { searchWarning, TICKER } from '@/wording/ticker';
import { normalizeSymbol } from '@contract/symbol';

import { FieldNote } from './FieldNote';
import { inFieldOrder, useScope } from './formScope';
import { SymbolMatches } from './SymbolMatches';
import { TickerStatus } from './TickerStatus';
import { useQuoteLookup } from './useQuoteLookup';

const LONGEST_SEARCH = 40;

/** The matches on the device, then the typed symbol itself if it is none of them. */
function offers(typed: string, known: readonly string[]): SymbolMatch[] {
  const matches = matchSymbols(typed, known);
  const symbol = normalizeSymbol(typed);
  return !symbol || matches.some((match) => match.symbol === symbol)
    ? matches
    : [...matches, { symbol, name: null }];
}

/** For a form with `ticker`, `underlyingPrice` and `quote`. */
export function TickerRow() {
  const scope = useScope();
  const { priced, attempt, setTicker, lookUp, take } = useQuoteLookup();
  const { ticker } = priced;
  const barrier = useBarrier();
  const day = useToday();
  const [known, setKnown] = useState<string[]>([]);
  const [query, setQuery] = useState<string | null>(null);

  const searching = query !== null && query === ticker && query.trim() !== '';
  const matches = searching ? offers(query, known) : [];
  const pick = (symbol: string) => {
    setQuery(null);
    void lookUp(symbol);
  };

  const warning = searching && searchWarning(barrier, matches.length);
  const standing = searching ? null : normalizeSymbol(ticker ?? '');
  useAnnouncement(warning || '');
  const order = inFieldOrder(scope, 'ticker');

  return (
    <InputRow
      label={TICKER.label}
      hint={TICKER.hint}
      below={
        <>
          {matches.length > 0 && <SymbolMatches matches={matches} onPick={pick} />}
          {warning && <FieldNote text={warning} tone="orange" testID="result-quoteStatus" />}
          {standing && (
            // Drawn afresh each day, since a price left on screen goes stale.
            <TickerStatus
              key={day}
              priced={priced}
              attempt={attempt}
              onRefresh={() => pick(standing)}
              onTake={take}
            />
          )}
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
          setTicker(text || null);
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
