import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice as Options } from '@/components/controls/Choice';
import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { canBeTaken, type Choice } from '@/logic/import/changes';
import type { Offer } from '@/logic/import/offer';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { IMPORT, offerText, RIVAL_CHOICES } from '@/wording/import/screen';

interface Props {
  offer: Offer;
  choice: Choice;
  onChoice: (choice: Choice) => void;
}

const TICK = 24;

/** Wraps as a whole, so that a sign never parts from its amount. */
const Figure = ({ label, children }: { label: string | null; children: ReactNode }) => (
  <View style={[styles.line, styles.figure]}>
    {label && (
      <Text variant="note" tone="secondary">
        {label}
      </Text>
    )}
    {children}
  </View>
);

export function OfferRow({ offer, choice, onChoice }: Props) {
  const { title, news, shares, cash, value, label, warnings, question } = offerText(offer, format);
  const ticked = choice !== 'skip';
  const isNew = canBeTaken(offer);
  const asks = isNew && offer.rivals.length > 0;
  const icon = !isNew
    ? 'remove-circle-outline'
    : ticked
      ? 'checkmark-circle'
      : asks
        ? 'help-circle-outline'
        : 'ellipse-outline';

  const toggle = () => onChoice(ticked ? 'skip' : 'add');

  const summary = (
    <>
      <Icon name={icon} size={TICK} tone={ticked ? 'blue' : 'secondary'} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="rowTitle" style={styles.lead}>
            {title}
          </Text>
          <Figure label={label}>
            <Text variant="value" tone={label ? 'primary' : 'secondary'}>
              {value}
            </Text>
          </Figure>
        </View>
        <View style={styles.line}>
          <Text variant="detail" style={styles.lead}>
            {shares}
          </Text>
          <Figure label={IMPORT.cash}>
            <Text variant="detail">{cash}</Text>
          </Figure>
        </View>
        <Text variant="note" tone="secondary">
          {news}
        </Text>
        {warnings.map((warning) => (
          <Text key={warning} variant="note" tone="orange">
            {warning}
          </Text>
        ))}
      </View>
    </>
  );

  return (
    <View testID="import-row">
      {isNew && !asks ? (
        <Touchable
          role="checkbox"
          aria-checked={ticked}
          testID={`choice-import-${offer.ticker}`}
          onPress={toggle}
          style={styles.row}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.row}>{summary}</View>
      )}
      {asks && (
        <View style={styles.question}>
          <Text variant="detail">{question}</Text>
          <Options
            name={`keep.${offer.ticker}`}
            label={IMPORT.rivals}
            options={RIVAL_CHOICES}
            value={choice}
            onChange={onChoice}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.m, paddingVertical: SPACE.m },
  body: { flex: 1, gap: SPACE.hair },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.s },
  figure: { marginLeft: 'auto', maxWidth: '100%', justifyContent: 'flex-end' },
  lead: { flexGrow: 1 },
  question: { gap: SPACE.s, paddingBottom: SPACE.m },
});
