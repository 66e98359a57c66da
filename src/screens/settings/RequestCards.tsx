import { useState } from 'react';

import { Icon } from '@/components/controls/Icon';
import { Toggle } from '@/components/controls/Toggle';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { format } from '@/state/format';
import { useSentRequests } from '@/state/market';
import { useStoredSettings } from '@/state/settings';
import { showAllText } from '@/wording/actions';
import { POSSIBLE_REQUESTS, requestLine, YOUR_DATA } from '@/wording/yourData';

import { keepSetting } from './keepSetting';

const LATEST = 5;

/** What the app can send, the switch that stops it, and what it has sent. */
export function RequestCards() {
  const stayOffline = useStoredSettings((settings) => settings.stayOffline);
  const sent = useSentRequests((requests) => requests.sent);
  const [all, setAll] = useState(false);
  const shown = all ? sent : sent.slice(0, LATEST);

  return (
    <>
      <Card rows heading={YOUR_DATA.network} note={YOUR_DATA.networkNote}>
        {POSSIBLE_REQUESTS.map((request) => (
          <ListRow
            key={request.title}
            {...request}
            leading={
              <Icon
                name={stayOffline ? 'cloud-offline-outline' : 'cloud-outline'}
                size={22}
                tone="secondary"
              />
            }
          />
        ))}
        <ListRow
          title={YOUR_DATA.stayOffline}
          detail={YOUR_DATA.stayOfflineHint}
          trailing={
            <Toggle
              name="stayOffline"
              label={YOUR_DATA.stayOffline}
              value={stayOffline}
              onChange={(on) => keepSetting({ stayOffline: on })}
            />
          }
        />
      </Card>
      <Card rows heading={YOUR_DATA.sent} testID="sent-requests">
        {sent.length === 0 && <ListRow title={YOUR_DATA.noneSent} tone="secondary" />}
        {shown.map((request, at) => (
          <ListRow key={sent.length - at} {...requestLine(request)} />
        ))}
        {shown.length < sent.length && (
          <ListRow
            name="allRequests"
            tone="blue"
            title={showAllText(sent.length, format)}
            onPress={() => setAll(true)}
          />
        )}
      </Card>
    </>
  );
}
