import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { Letter, MailOutcome } from '@/logic/export/letter';

export async function composeMail(address: string, letter: Letter): Promise<MailOutcome> {
  if (!(await isAvailableAsync())) return 'noMailApp';
  const { status } = await composeAsync({ recipients: [address], ...letter });
  if (status === MailComposerStatus.CANCELLED) return 'cancelled';
  // Android answers "sent" whatever the user did.
  return status === MailComposerStatus.SENT && Platform.OS === 'ios' ? 'sent' : 'opened';
}
