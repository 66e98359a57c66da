import { Icon } from '@/components/controls/Icon';
import { toast } from '@/components/feedback/toast';
import { Card } from '@/components/layout/Card';
import { IconRow } from '@/components/layout/IconRow';
import { ListRow } from '@/components/layout/ListRow';
import { askPurchases, purchasesCharge } from '@/state/purchases';
import { useStoredSettings } from '@/state/settings';
import { PURCHASE, PURCHASE_OUTCOMES, purchaseNote } from '@/wording/purchase';

import { useTask } from '../shell/useTask';

export function PurchaseCard() {
  const adsRemoved = useStoredSettings((settings) => settings.adsRemoved);
  const [, run] = useTask();
  const attempt = (call: 'buy' | 'restore') =>
    run(async () => {
      const outcome = await askPurchases(call);
      toast({ text: PURCHASE_OUTCOMES[call][outcome], failed: outcome !== 'owned' });
    });

  return (
    <Card rows heading={PURCHASE.heading} note={purchaseNote(purchasesCharge)}>
      {adsRemoved ? (
        <ListRow title={PURCHASE.owned} leading={<Icon name="checkmark-circle" size={22} tone="green" />} />
      ) : (
        <IconRow
          name="removeAds"
          icon="eye-off-outline"
          title={PURCHASE.buy}
          onPress={() => attempt('buy')}
        />
      )}
      <IconRow
        name="restorePurchase"
        icon="refresh-outline"
        title={PURCHASE.restore}
        onPress={() => attempt('restore')}
      />
    </Card>
  );
}
