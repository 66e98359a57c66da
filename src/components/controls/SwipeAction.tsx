import { themedStyles } from '@/theme/scheme';
import { ACTIONS } from '@/wording/actions';

import { Text } from './Text';
import { Touchable } from './Touchable';

export const SWIPE_WIDTH = 80;

/** What a swipe reveals. Those who cannot swipe have the row's own buttons. */
export function SwipeAction({ onPress }: { onPress: () => void }) {
  return (
    <Touchable
      testID="action-swipeDelete"
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={useStyles().action}>
      <Text variant="button" tone="onButton" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {ACTIONS.delete}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ button }) => ({
  action: { width: SWIPE_WIDTH, backgroundColor: button.red },
}));
