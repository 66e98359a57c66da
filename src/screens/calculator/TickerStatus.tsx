import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import type { DatedQuote } from '@/logic/quote';
import { SPACE } from '@/theme/measures';
import { type PriceNote, TICKER } from '@/wording/ticker';

interface Props {
  note: PriceNote;
  waiting: boolean;
  onRefresh: () => void;
  onTake: (quote: DatedQuote) => void;
}

/** Stays for as long as the ticker is a symbol, so that typing a price does not move its field. */
export function TickerStatus({ note: { text, kind, offer }, waiting, onRefresh, onTake }: Props) {
  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <Text
          variant="note"
          tone={kind === 'warning' ? 'orange' : 'secondary'}
          aria-live="polite"
          testID={kind === 'plain' ? undefined : 'result-quoteStatus'}
          style={styles.text}>
          {text}
        </Text>
        <Button
          name="refreshPrice"
          icon="refresh"
          label={kind === 'plain' ? TICKER.lookUp : TICKER.refresh}
          disabled={waiting}
          onPress={onRefresh}
        />
      </View>
      {offer && (
        <Button
          name="usePrice"
          look="tinted"
          label={offer.label}
          onPress={() => onTake(offer.quote)}
          style={styles.offer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: -SPACE.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  text: { flex: 1, paddingVertical: SPACE.s },
  offer: { alignSelf: 'flex-start', marginBottom: SPACE.m },
});
