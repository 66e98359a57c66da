import { router } from 'expo-router';

import { Choice } from '@/components/controls/Choice';
import { Icon } from '@/components/controls/Icon';
import { Card } from '@/components/layout/Card';
import { IconRow } from '@/components/layout/IconRow';
import { ListRow } from '@/components/layout/ListRow';
import { appVersion } from '@/device/appInfo';
import { useStoredSettings } from '@/state/settings';
import { ACTIONS } from '@/wording/actions';
import { FEEDBACK } from '@/wording/feedback';
import { HISTORY } from '@/wording/history';
import { SETTINGS, THEME_OPTIONS } from '@/wording/settings';
import { YOUR_DATA } from '@/wording/yourData';

import { askToClearHistory } from '../history/actions';
import { InnerPage } from '../shell/InnerPage';
import { DefaultsCard } from './DefaultsCard';
import { keepSetting } from './keepSetting';
import { PurchaseCard } from './PurchaseCard';

export function SettingsHome() {
  const theme = useStoredSettings((settings) => settings.theme);
  return (
    <InnerPage title={ACTIONS.settings} parent="/strategies">
      <Card heading={SETTINGS.theme}>
        <Choice
          name="theme"
          label={SETTINGS.theme}
          options={THEME_OPTIONS}
          value={theme}
          onChange={(chosen) => keepSetting({ theme: chosen })}
        />
      </Card>
      <DefaultsCard />
      <Card rows heading={SETTINGS.data}>
        <IconRow
          name="yourData"
          look="link"
          icon="shield-checkmark-outline"
          title={YOUR_DATA.title}
          detail={SETTINGS.dataHint}
          onPress={() => router.push('/settings/data')}
        />
        <IconRow
          name="clearHistory"
          look="destructive"
          icon="trash-outline"
          title={HISTORY.clear}
          onPress={askToClearHistory}
        />
      </Card>
      <PurchaseCard />
      <Card rows heading={SETTINGS.support} note={SETTINGS.notAdvice}>
        <IconRow
          name="feedback"
          look="link"
          icon="chatbubble-outline"
          title={FEEDBACK.title}
          detail={SETTINGS.feedbackHint}
          onPress={() => router.push('/settings/feedback')}
        />
        <ListRow
          title={SETTINGS.version}
          leading={<Icon name="information-circle-outline" size={22} tone="secondary" />}
          value={appVersion()}
        />
      </Card>
    </InnerPage>
  );
}
