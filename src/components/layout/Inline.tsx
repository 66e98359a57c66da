import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/measures';

/** Side by side, wrapping when the screen is narrow or the text large. */
export function Inline({ spread, style, ...rest }: ViewProps & { spread?: boolean }) {
  return <View style={[styles.inline, spread && styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
  spread: { justifyContent: 'space-between', rowGap: 0 },
});
