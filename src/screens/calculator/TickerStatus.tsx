import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { useAnnouncement } from '@/device/announce';
import type { DatedQuote, Priced } from '@/logic/quote';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { priceNote, type QuoteAttempt, TICKER } from '@/wording/ticker';

import { isStaleQuote } from './priceSource';

interface Props {
  priced: Priced;
  attempt: QuoteAttempt | null;
  onRefresh: () => void;
  onTake: (quote: DatedQuote) => void;
}

/** Stays for as long as the ticker is a symbol, so that typing a price does not move its field. */
export function TickerStatus({ priced, attempt, onRefresh, onTake }: Props) {
  const { text, kind, offer } = priceNote(priced, attempt, isStaleQuote, format);
  useAnnouncement(attempt ? text : '');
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
          disabled={attempt?.state === 'waiting'}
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
