import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { ACTIONS } from '@/wording/actions';

import { Button } from '../controls/Button';
import { Text } from '../controls/Text';
import { Overlay } from './Overlay';
import { Page } from './Page';

interface Props {
  title: string;
  onDone: () => void;
  onCancel?: () => void;
  /** Fills the screen, which a sheet with fields needs to stay clear of the keyboard. */
  tall?: boolean;
  /** Stays in view above the scrolling content. */
  pinned?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, onDone, onCancel, tall, pinned, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onDone} place="flex-end">
      <View style={[styles.sheet, tall && styles.tall, { marginTop: top + SPACE.xl }]}>
        <View style={styles.bar}>
          {onCancel && <Button name="cancel" label={ACTIONS.cancel} onPress={onCancel} />}
          <Text role="heading" variant="title" align={onCancel && 'center'} style={styles.title}>
            {title}
          </Text>
          <Button name="done" label={ACTIONS.done} onPress={onDone} />
        </View>
        {pinned}
        <Page tabIndex={0} contentContainerStyle={{ paddingBottom: bottom + SPACE.xl }}>
          {children}
        </Page>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ page, card }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.column,
    overflow: 'hidden',
    backgroundColor: page,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  tall: { flexGrow: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    backgroundColor: card,
  },
  title: { flex: 1 },
}));
