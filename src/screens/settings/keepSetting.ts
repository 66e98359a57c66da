import { toast } from '@/components/feedback/toast';
import type { Preferences } from '@/logic/preferences';
import { changeSettings } from '@/state/settings';
import { SETTINGS } from '@/wording/settings';

export function keepSetting(changes: Partial<Preferences>): void {
  changeSettings(changes).catch(() => toast({ text: SETTINGS.notKept, failed: true }));
}
