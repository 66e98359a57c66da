import { router } from 'expo-router';

import { PayoffSketch } from '@/components/charts/PayoffSketch';
import { WheelSketch } from '@/components/charts/WheelSketch';
import { Icon } from '@/components/controls/Icon';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Page } from '@/components/layout/Page';
import type { CalculatorId } from '@/logic/records/calculation';
import { STRATEGIES } from '@/logic/strategies/catalog';
import { sketchCurve } from '@/logic/strategies/sketch';
import { TABS } from '@/wording/navigation';
import { PICKER } from '@/wording/strategies';
import { WHEEL } from '@/wording/wheel/screen';

import { calculatorRoute } from '../shell/routes';
import { TabHeader } from '../shell/TabHeader';

const rowFor = (id: CalculatorId, title: string, detail: string) => ({
  name: id,
  title,
  detail,
  strong: true,
  trailing: <Icon name="chevron-forward" tone="secondary" />,
  onPress: () => router.push(calculatorRoute(id)),
});

const strategyRows = (spreads: boolean) =>
  STRATEGIES.filter(({ legs }) => legs.length > 1 === spreads).map((strategy) => (
    <ListRow
      key={strategy.id}
      {...rowFor(strategy.id, strategy.name, strategy.whenUsed)}
      leading={<PayoffSketch {...sketchCurve(strategy)} />}
    />
  ));

export function StrategyPicker() {
  return (
    <Page>
      <TabHeader title={TABS.strategies} />
      <Card rows heading={PICKER.oneOption}>
        {strategyRows(false)}
      </Card>
      <Card rows heading={PICKER.spreads}>
        {strategyRows(true)}
      </Card>
      <Card rows heading={PICKER.campaigns}>
        <ListRow {...rowFor('wheel', WHEEL.title, WHEEL.whenUsed)} leading={<WheelSketch />} />
      </Card>
    </Page>
  );
}
