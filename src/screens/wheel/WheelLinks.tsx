import { router, type Href } from 'expo-router';
import { memo } from 'react';

import { Icon, type IconName } from '@/components/controls/Icon';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { WHEEL } from '@/wording/wheel/screen';

const link = (name: string, title: string, icon: IconName, to: Href) => (
  <ListRow
    name={name}
    title={title}
    leading={<Icon name={icon} tone="blue" />}
    trailing={<Icon name="chevron-forward" size={16} />}
    onPress={() => router.navigate(to)}
  />
);

export const ImportLink = () => (
  <Card rows>{link('importWheels', WHEEL.import, 'download-outline', '/strategies/import')}</Card>
);

export const SavedWheelLinks = memo(function SavedWheelLinks({ recordId }: { recordId: string }) {
  return (
    <Card rows>
      {link('wheelIncome', WHEEL.income, 'bar-chart-outline', {
        pathname: '/strategies/income',
        params: { wheel: recordId },
      })}
      {link('allWheels', WHEEL.allWheels, 'list-outline', '/strategies/wheels')}
    </Card>
  );
});
