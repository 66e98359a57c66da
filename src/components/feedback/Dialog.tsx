import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { ACTIONS } from '@/wording/actions';
import type { Question, Reply } from '@/wording/question';

import { Button } from '../controls/Button';
import { Text } from '../controls/Text';
import { Overlay } from '../layout/Overlay';

interface Props {
  question: Question;
  onReply: (reply: Reply) => void;
  onShow?: () => void;
  children?: ReactNode;
}

export function Dialog({ question, onReply, onShow, children }: Props) {
  const styles = useStyles();
  const { title, message, confirm, destructive, alternative } = question;
  return (
    <Overlay label={title} onDismiss={() => onReply('cancel')} onShow={onShow} place="center">
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          {message && (
            <Text variant="detail" tone="secondary" align="center">
              {message}
            </Text>
          )}
          {children}
          <Button
            name="confirm"
            look="filled"
            destructive={destructive}
            label={confirm}
            onPress={() => onReply('confirm')}
          />
          {alternative && (
            <Button
              name="alternative"
              look="tinted"
              label={alternative}
              onPress={() => onReply('alternative')}
            />
          )}
          <Button name="cancel" label={ACTIONS.cancel} onPress={() => onReply('cancel')} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ card }) => ({
  dialog: {
    width: '86%',
    maxWidth: 340,
    maxHeight: '86%',
    backgroundColor: card,
    borderRadius: RADIUS.sheet,
  },
  content: { padding: SPACE.l, paddingTop: SPACE.xl, paddingBottom: SPACE.s, gap: SPACE.m },
}));
