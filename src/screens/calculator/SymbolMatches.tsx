import { ScrollView } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import type { SymbolMatch } from '@/market/symbols/matchSymbols';
import { RADIUS, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { TICKER } from '@/wording/ticker';

/** One line high, so that the matches stay in sight above the keyboard. */
export function SymbolMatches({
  matches,
  onPick,
}: {
  matches: SymbolMatch[];
  onPick: (symbol: string) => void;
}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}>
      {matches.map(({ symbol, name }, index) => (
        <Touchable
          key={index}
          testID={`choice-ticker-${symbol}`}
          onPress={() => onPick(symbol)}
          style={styles.match}>
          <Text variant="detailStrong" tone="blue">
            {symbol}
          </Text>
          <Text variant="note">{name ?? TICKER.lookUp}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ tint }) => ({
  strip: { gap: SPACE.s, paddingBottom: SPACE.m },
  match: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: tint.blue,
  },
}));
