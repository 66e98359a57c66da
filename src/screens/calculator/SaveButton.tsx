import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { DoubleTapGuard } from '@/components/controls/DoubleTapGuard';
import { SIZE, SPACE } from '@/theme/measures';
import { CALCULATOR } from '@/wording/calculator';

/** Floats over the page, and saves once at a time. */
export function SaveButton({ onSave }: { onSave: () => Promise<unknown> }) {
  const [taps, setTaps] = useState(0);
  const [saving, setSaving] = useState(false);

  async function save() {
    if (saving) return;
    setTaps(taps + 1);
    setSaving(true);
    await onSave();
    setSaving(false);
  }

  return (
    <View style={styles.floating}>
      <DoubleTapGuard taps={taps}>
        <Button name="save" look="filled" icon="bookmark-outline" label={CALCULATOR.save} onPress={save} />
      </DoubleTapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    bottom: SPACE.l,
    alignSelf: 'center',
    alignItems: 'flex-start',
    width: '100%',
    maxWidth: SIZE.column,
    paddingHorizontal: SPACE.l,
    pointerEvents: 'box-none',
  },
});
