import { useState } from 'react';

import { Input } from '@/components/controls/Input';
import { Dialog } from '@/components/feedback/Dialog';
import { FieldError } from '@/components/feedback/FieldError';
import type { Calculation } from '@/logic/records/calculation';
import { renameCalculation } from '@/state/savedList';
import { HISTORY, RENAME } from '@/wording/history';

const MAX_TITLE = 120;

export function RenameDialog({ record, onClose }: { record: Calculation; onClose: () => void }) {
  const [typed, setTyped] = useState(record.title);
  const [error, setError] = useState<string | null>(null);

  function save() {
    const title = typed.trim();
    if (title === '') setError(HISTORY.blankTitle);
    else if (title === record.title) onClose();
    else renameCalculation(record.id, title).then(onClose, () => setError(HISTORY.notRenamed));
  }

  return (
    <Dialog question={RENAME} onReply={(reply) => (reply === 'confirm' ? save() : onClose())}>
      <Input
        name="title"
        label={HISTORY.title}
        value={typed}
        invalid={error !== null}
        maxLength={MAX_TITLE}
        autoFocus
        selectTextOnFocus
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
