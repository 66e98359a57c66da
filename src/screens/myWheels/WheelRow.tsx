import { View } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Hairline } from '@/components/layout/Hairline';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import type { Uncounted } from '@/logic/myWheels/copies';
import { awaitingOutcome } from '@/logic/myWheels/overview';
import type { WheelRecord } from '@/logic/records/calculation';
import { format } from '@/state/format';
import { RADIUS, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { wheelRow } from '@/wording/myWheels/row';

import { openRecord } from '../calculator/openWork';
import { isStaleQuote } from '../calculator/priceSource';
import { PairLine } from './PairLine';
import { CountPrompt, OutcomePrompt } from './Prompts';

export interface Listed {
  record: WheelRecord;
  uncounted?: Uncounted;
  first: boolean;
  last: boolean;
}

/** An import can leave dozens waiting. The rest come up as these are answered. */
const MOST_ASKED = 3;

export function WheelRow({ record, uncounted, first, last, today }: Listed & { today: CalendarDate }) {
  const styles = useStyles();
  const { name, title, badge, amount, lines } = wheelRow(record, { format, today, isStale: isStaleQuote });
  const waiting = uncounted ? [] : awaitingOutcome(record, today).slice(0, MOST_ASKED);

  return (
    <View style={[styles.frame, first && styles.first, last && styles.last]}>
      {!first && <Hairline />}
      <Touchable testID="wheel-row" onPress={() => openRecord(record)} style={styles.row}>
        <View style={styles.top}>
          <View style={styles.name}>
            <Text variant="rowTitle" numberOfLines={2} style={styles.fits}>
              {name}
            </Text>
            {badge && (
              <View style={styles.badge}>
                <Text variant="note" tone="red">
                  {badge}
                </Text>
              </View>
            )}
          </View>
          {amount.label && (
            <Text variant="note" tone="secondary">
              {amount.label}
            </Text>
          )}
          <Text variant="amount" tone={amount.tone}>
            {amount.text}
          </Text>
        </View>
        {title && (
          <Text variant="note" tone="secondary" numberOfLines={2}>
            {title}
          </Text>
        )}
        {lines.map((words, at) => (
          <PairLine key={at} words={words} />
        ))}
      </Touchable>
      {waiting.map((option) => (
        <OutcomePrompt
          key={`${record.id}:${option.index}:${option.outcome}`}
          record={record}
          option={option}
        />
      ))}
      {uncounted && <CountPrompt uncounted={uncounted} />}
    </View>
  );
}

const useStyles = themedStyles(({ card, tint }) => ({
  frame: { marginHorizontal: SPACE.l, paddingHorizontal: SPACE.l, backgroundColor: card },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: { gap: SPACE.hair, paddingVertical: SPACE.s + SPACE.hair },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.s,
  },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    flexGrow: 1,
    maxWidth: '100%',
    columnGap: SPACE.s,
  },
  fits: { maxWidth: '100%' },
  badge: {
    paddingHorizontal: SPACE.s,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: tint.red,
  },
}));
