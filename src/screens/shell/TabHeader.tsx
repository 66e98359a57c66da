import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { Sheet } from '@/components/layout/Sheet';
import { SPACE } from '@/theme/measures';
import { ACTIONS } from '@/wording/actions';
import type { Help } from '@/wording/report';

/** A tab screen's title, its "?" and the settings gear. */
export function TabHeader({ title, help }: { title: string; help?: readonly Help[] }) {
  const [helping, setHelping] = useState(false);

  const headerRight = () => (
    <View style={styles.buttons}>
      {help && (
        <Button
          name="help"
          icon="help-circle-outline"
          iconOnly
          label={ACTIONS.help}
          onPress={() => setHelping(true)}
        />
      )}
      <Button
        name="settings"
        icon="settings-outline"
        iconOnly
        label={ACTIONS.settings}
        onPress={() => router.push('/settings')}
      />
    </View>
  );

  return (
    <>
      <Stack.Screen options={{ title, headerRight }} />
      {helping && (
        <Sheet title={title} onDone={() => setHelping(false)}>
          {help?.map(({ heading, text }) => (
            <Card key={heading} heading={heading}>
              <Text>{text}</Text>
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The phones' own headers bring this margin with them.
  buttons: { flexDirection: 'row', marginRight: Platform.OS === 'web' ? SPACE.xs : 0 },
});
