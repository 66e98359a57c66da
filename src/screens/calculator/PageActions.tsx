import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import type { IconName } from '@/components/controls/Icon';
import { SPACE } from '@/theme/measures';
import { CALCULATOR } from '@/wording/calculator';

import { useTask } from '../shell/useTask';

/** What a calculator offers beside Save, such as handing its trade to another. */
export interface PageAction {
  /** Gives the test id `action-<name>`. */
  name: string;
  /** A word or two: three buttons share a line at 320 wide. */
  label: string;
  /** Names the button to a screen reader, where the label is too short to. */
  spoken?: string;
  icon?: IconName;
  disabled?: boolean;
  /** With a field in red, the button leads to that field instead. */
  needsAnswer?: boolean;
  onPress: () => unknown;
}

export function PageActions({
  actions,
  onPress,
}: {
  actions: readonly PageAction[];
  onPress: (action: PageAction) => unknown;
}) {
  return actions.map((action) => (
    <Button
      key={action.name}
      name={action.name}
      look="tinted"
      label={action.spoken ?? action.label}
      symbol={action.label}
      icon={action.icon}
      disabled={action.disabled}
      onPress={() => onPress(action)}
      style={styles.action}
    />
  ));
}

/** Saves once at a time. */
export function SaveButton({ onSave }: { onSave: () => Promise<unknown> }) {
  const [, run] = useTask();
  return (
    <Button
      name="save"
      look="filled"
      icon="bookmark-outline"
      label={CALCULATOR.save}
      onPress={() => run(onSave)}
      style={styles.save}
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: SPACE.m },
  save: { flexGrow: 3, paddingHorizontal: SPACE.m },
});
