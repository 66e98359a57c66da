import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Inline } from '@/components/layout/Inline';
import type { Uncounted } from '@/logic/myWheels/copies';
import type { SavedOption } from '@/logic/myWheels/overview';
import type { WheelRecord } from '@/logic/records/calculation';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { ACTIONS } from '@/wording/actions';
import { MY_WHEELS } from '@/wording/myWheels/list';
import { outcomeLabels } from '@/wording/myWheels/outcomes';
import { askText, nameOf, uncountedText } from '@/wording/myWheels/row';

import { useTask } from '../shell/useTask';
import { countIn, deleteWheel, recordEnd } from './actions';

function Prompt({ record, text, children }: { record: WheelRecord; text: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={`${nameOf(record)}: ${text}`} style={styles.prompt}>
      <Text variant="detail" style={styles.text}>
        {text}
      </Text>
      <Inline style={styles.buttons}>{children}</Inline>
    </View>
  );
}

/** Asks how an option that is past its expiry ended. */
export function OutcomePrompt({ record, option }: { record: WheelRecord; option: SavedOption }) {
  const [, run] = useTask();
  const labels = outcomeLabels(option);
  return (
    <Prompt record={record} text={askText(record, option, format)}>
      {(['expired', 'assigned'] as const).map((kind) => (
        <Button
          key={kind}
          name={kind}
          look="tinted"
          label={labels[kind]}
          onPress={() => run(() => recordEnd(record, option, kind))}
        />
      ))}
    </Prompt>
  );
}

export function CountPrompt({ uncounted }: { uncounted: Uncounted }) {
  const { record } = uncounted;
  return (
    <Prompt record={record} text={uncountedText(uncounted)}>
      <Button name="deleteWheel" destructive label={ACTIONS.delete} onPress={() => deleteWheel(record)} />
      <Button name="countWheel" look="tinted" label={MY_WHEELS.countIt} onPress={() => countIn(uncounted)} />
    </Prompt>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.s,
    rowGap: SPACE.xs,
    paddingBottom: SPACE.s,
  },
  text: { flexGrow: 1, flexBasis: 80 },
  buttons: { justifyContent: 'flex-end', maxWidth: '100%' },
});
