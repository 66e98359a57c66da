import { Choice } from '@/components/controls/Choice';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import type { Plan } from '@/logic/import/plan';
import { accountChoice, IMPORT } from '@/wording/import/screen';

export function AccountCard({ plan, onAccount }: { plan: Plan; onAccount: (account: number) => void }) {
  const { options, note } = accountChoice(plan);
  return (
    <Card heading={IMPORT.account}>
      <Choice
        name="account"
        label={IMPORT.account}
        options={options}
        value={String(plan.account)}
        onChange={(account) => onAccount(Number(account))}
      />
      <Text variant="note" tone="secondary">
        {note}
      </Text>
    </Card>
  );
}
