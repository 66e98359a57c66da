import { TABS } from '@/wording/navigation';

import { TabHeader } from '../shell/TabHeader';

export function HistoryScreen() {
  return <TabHeader title={TABS.history} />;
}
