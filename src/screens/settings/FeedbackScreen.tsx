import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Choice } from '@/components/controls/Choice';
import { Input } from '@/components/controls/Input';
import { FieldError } from '@/components/feedback/FieldError';
import { Notice } from '@/components/feedback/Notice';
import { toast } from '@/components/feedback/toast';
import { Card } from '@/components/layout/Card';
import { appVersion, feedbackAddress } from '@/device/appInfo';
import { composeMail } from '@/device/mail';
import type { Letter } from '@/logic/export/letter';
import { editFeedback, loadFeedback, useFeedback, useFeedbackUnstored } from '@/state/feedback';
import { SIZE, SPACE } from '@/theme/measures';
import { CALCULATOR } from '@/wording/calculator';
import {
  CATEGORIES,
  CATEGORY_OPTIONS,
  FEEDBACK,
  feedbackLetter,
  letterAsText,
  mailOutcomeText,
} from '@/wording/feedback';
import type { OutcomeText } from '@/wording/outcome';

import { InnerPage } from '../shell/InnerPage';
import { Outcome } from '../shell/Outcome';
import { useTask } from '../shell/useTask';

async function copy(letter: Letter) {
  const copied = await setStringAsync(letterAsText(letter)).catch(() => false);
  toast({ text: copied ? FEEDBACK.copied : FEEDBACK.notCopied, failed: !copied });
}

export function FeedbackScreen() {
  const { category, message } = useFeedback();
  const unstored = useFeedbackUnstored();
  const [blank, setBlank] = useState(false);
  const [outcome, setOutcome] = useState<OutcomeText | null>(null);
  const [, run] = useTask();
  useEffect(() => void loadFeedback(), []);
  const address = feedbackAddress();

  function withLetter(action: (letter: Letter) => Promise<void>) {
    if (message.trim() === '') setBlank(true);
    else run(() => action(feedbackLetter(category, message, appVersion())));
  }

  async function send(to: string, letter: Letter) {
    const result = await composeMail(to, letter).catch(() => 'noMailApp' as const);
    if (result === 'sent') editFeedback({ message: '' });
    setOutcome(mailOutcomeText(result, to));
  }

  return (
    <InnerPage title={FEEDBACK.title} parent="/settings">
      <Card heading={FEEDBACK.category}>
        <Choice
          name="category"
          label={FEEDBACK.category}
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(chosen) => editFeedback({ category: chosen })}
        />
      </Card>
      <Card heading={FEEDBACK.message} note={FEEDBACK.note}>
        <Input
          name="message"
          label={FEEDBACK.message}
          placeholder={CATEGORIES[category].prompt}
          value={message}
          invalid={blank}
          multiline
          style={styles.message}
          onChangeText={(text) => {
            editFeedback({ message: text });
            setBlank(false);
          }}
        />
        {blank && <FieldError name="message" message={FEEDBACK.blank} />}
      </Card>
      {unstored && <Notice tone="orange" text={CALCULATOR.draftNotKept} />}
      {outcome && <Outcome {...outcome} />}
      {address ? (
        <Button
          name="send"
          look="filled"
          icon="mail-outline"
          label={FEEDBACK.send}
          onPress={() => withLetter((letter) => send(address, letter))}
        />
      ) : (
        <Notice text={FEEDBACK.noAddress} />
      )}
      <Button
        name="copy"
        look={address ? 'tinted' : 'filled'}
        icon="copy-outline"
        label={FEEDBACK.copy}
        onPress={() => withLetter(copy)}
      />
    </InnerPage>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: SIZE.inputRow * 3, paddingVertical: SPACE.s, textAlignVertical: 'top' },
});
