import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PayoffSketch } from '@/components/charts/PayoffSketch';
import { WheelSketch } from '@/components/charts/WheelSketch';
import { Icon } from '@/components/controls/Icon';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Page } from '@/components/layout/Page';
import { STRATEGIES } from '@/logic/strategies/catalog';
import { sketchCurve } from '@/logic/strategies/sketch';
import { PICKER } from '@/wording/myWheels/picker';
import { TABS } from '@/wording/navigation';

import { useLater } from '../shell/laterScreen';
import { calculatorRoute } from '../shell/routes';
import { TabHeader } from '../shell/TabHeader';

const rowFor = (name: string, title: string, detail: string, route: Href) => ({
  name,
  title,
  detail,
  strong: true,
  trailing: <Icon name="chevron-forward" tone="secondary" />,
  onPress: () => router.push(route),
});

const strategyRows = (spreads: boolean) =>
  STRATEGIES.filter(({ legs }) => legs.length > 1 === spreads).map((strategy) => (
    <ListRow
      key={strategy.id}
      {...rowFor(strategy.id, strategy.name, strategy.whenUsed, calculatorRoute(strategy.id))}
      leading={<PayoffSketch {...sketchCurve(strategy)} />}
    />
  ));

export function StrategyPicker() {
  const WheelsCard = useLater()?.WheelsCard;
  return (
    <Page>
      <TabHeader title={TABS.strategies} />
      {WheelsCard && <WheelsCard />}
      <Card rows heading={PICKER.oneOption}>
        {strategyRows(false)}
      </Card>
      <Card rows heading={PICKER.spreads}>
        {strategyRows(true)}
      </Card>
      <Card rows heading={PICKER.campaigns}>
        <ListRow
          {...rowFor('wheel', PICKER.wheel, PICKER.wheelUse, calculatorRoute('wheel'))}
          leading={<WheelSketch />}
        />
        <ListRow
          {...rowFor('import', PICKER.import, PICKER.importUse, '/strategies/import')}
          leading={
            <View style={styles.sketch}>
              <Icon name="download-outline" size={24} />
            </View>
          }
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ sketch: { width: 56, alignItems: 'center' } });
