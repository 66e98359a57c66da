import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '@/theme/scheme';

export const Hairline = memo(function Hairline() {
  return <View style={useStyles().line} />;
});

const useStyles = themedStyles(({ divider }) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: divider },
}));
