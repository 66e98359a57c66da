import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { useLargeText } from '@/components/layout/useLargeText';
import { SPACE } from '@/theme/measures';
import { usePalette } from '@/theme/scheme';
import { MY_WHEELS } from '@/wording/myWheels/list';
import type { OutcomeText } from '@/wording/outcome';

import { useTask } from '../shell/useTask';
import { exportTrades, newWheel, openImport, refreshAllPrices } from './actions';

interface ToolProps {
  name: 'newWheel' | 'refreshPrices' | 'import' | 'exportTrades';
  icon: IconName;
  busy?: boolean;
  onPress: () => void;
}

const ICON = 20;

function Tool({ name, icon, busy = false, onPress }: ToolProps) {
  const { text } = usePalette();
  const stacked = useLargeText();
  return (
    <Touchable
      testID={`action-${name}`}
      aria-label={MY_WHEELS[name]}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.tool, stacked && styles.half]}>
      <View style={styles.icon}>
        {busy ? <ActivityIndicator aria-hidden color={text.blue} /> : <Icon name={icon} size={ICON} />}
      </View>
      <Text variant="note" tone="blue" align="center">
        {MY_WHEELS[name]}
      </Text>
    </Touchable>
  );
}

/** `onOutcome` gets what went wrong, or null when a task starts afresh. */
export function WheelTools({ onOutcome }: { onOutcome: (outcome: OutcomeText | null) => void }) {
  const [refreshing, runRefresh] = useTask();
  const [exporting, runExport] = useTask();
  const reporting = (task: () => Promise<OutcomeText | null>) => () => task().then(onOutcome);

  return (
    <View style={styles.tools}>
      <Tool name="newWheel" icon="add-circle-outline" onPress={newWheel} />
      <Tool
        name="refreshPrices"
        icon="refresh-outline"
        busy={refreshing}
        onPress={() => runRefresh(reporting(refreshAllPrices))}
      />
      <Tool name="import" icon="download-outline" onPress={openImport} />
      <Tool
        name="exportTrades"
        icon="share-outline"
        busy={exporting}
        onPress={() => runExport(reporting(exportTrades))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.m },
  tool: {
    width: '25%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.hair,
    paddingVertical: SPACE.s,
  },
  half: { width: '50%' },
  icon: { height: ICON, justifyContent: 'center' },
});
