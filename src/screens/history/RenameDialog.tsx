import { useRef, useState } from 'react';
import { Platform, type TextInput } from 'react-native';

import { Input } from '@/components/controls/Input';
import { selectOnFocus } from '@/components/controls/selectOnFocus';
import { Dialog } from '@/components/feedback/Dialog';
import { FieldError } from '@/components/feedback/FieldError';
import type { Calculation } from '@/logic/records/calculation';
import { renameCalculation } from '@/state/savedList';
import { HISTORY, RENAME } from '@/wording/history';

const MAX_TITLE = 120;
const ANDROID = Platform.OS === 'android';
/** Android opens no keyboard for a dialog until its window has the focus, which is just after it shows. */
const WINDOW_FOCUS_MS = 100;

export function RenameDialog({ record, onClose }: { record: Calculation; onClose: () => void }) {
  const [typed, setTyped] = useState(record.title);
  const [error, setError] = useState<string | null>(null);
  const input = useRef<TextInput>(null);
  const focus = () => void setTimeout(() => input.current?.focus(), WINDOW_FOCUS_MS);

  function save() {
    const title = typed.trim();
    if (title === '') setError(HISTORY.blankTitle);
    else if (title === record.title) onClose();
    else renameCalculation(record.id, title).then(onClose, () => setError(HISTORY.notRenamed));
  }

  return (
    <Dialog
      question={RENAME}
      onShow={ANDROID ? focus : undefined}
      onReply={(reply) => (reply === 'confirm' ? save() : onClose())}>
      <Input
        ref={input}
        name="title"
        label={HISTORY.title}
        value={typed}
        invalid={error !== null}
        maxLength={MAX_TITLE}
        autoFocus={!ANDROID}
        {...selectOnFocus(typed)}
        returnKeyType="done"
        onSubmitEditing={save}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
      />
      {error && <FieldError name="title" message={error} />}
    </Dialog>
  );
}
