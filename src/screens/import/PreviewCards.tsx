import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/controls/Icon';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { allTicked, isTaken, type Choices } from '@/logic/import/changes';
import { fileText, IMPORT } from '@/wording/import/screen';

import { AccountCard } from './AccountCard';
import type { Preview } from './flow';
import { LeftOutCard } from './LeftOutCard';
import { OfferRow } from './OfferRow';
import { useSome } from './useSome';

/** About a screenful. The preview works out this many standings before it is shown. */
const OFFERS_AT_A_TIME = 8;

interface Props {
  preview: Preview;
  choices: Choices;
  onChoices: (choices: Choices) => void;
  onAccount: (account: number) => void;
  onChooseFile: () => void;
}

export function PreviewCards({
  preview: { fileName, plan },
  choices,
  onChoices,
  onAccount,
  onChooseFile,
}: Props) {
  const [shown, more] = useSome(plan.offers, OFFERS_AT_A_TIME);
  const fresh = plan.offers.filter(({ newRows }) => newRows > 0);
  const anyTicked = fresh.some((offer) => isTaken(offer, choices));

  return (
    <>
      <Card rows>
        <ListRow
          title={fileName}
          detail={fileText(plan)}
          leading={<Icon name="document-text-outline" size={22} />}
        />
        <Button name="chooseFile" label={IMPORT.chooseAnother} onPress={onChooseFile} />
      </Card>
      {plan.accounts.length > 0 && <AccountCard plan={plan} onAccount={onAccount} />}
      {fresh.length === 0 && (
        <Notice testID="outcome" text={shown.length > 0 ? IMPORT.nothingNew : IMPORT.nothingOffered} />
      )}
      {plan.leftOut.some(({ reason }) => reason === 'unreadable') && (
        <Notice tone="orange" text={IMPORT.someUnreadable} />
      )}
      {shown.length > 0 && (
        <Card rows heading={IMPORT.tickers}>
          {Object.keys(allTicked(plan)).length > 2 && (
            <Button
              name="tickAll"
              label={anyTicked ? IMPORT.none : IMPORT.all}
              onPress={() => onChoices(anyTicked ? {} : allTicked(plan))}
            />
          )}
          {shown.map((offer) => (
            <OfferRow
              key={offer.ticker}
              offer={offer}
              choice={choices[offer.ticker] ?? 'skip'}
              onChoice={(choice) => onChoices({ ...choices, [offer.ticker]: choice })}
            />
          ))}
          {more}
        </Card>
      )}
      {plan.leftOut.length > 0 && <LeftOutCard rows={plan.leftOut} />}
    </>
  );
}
