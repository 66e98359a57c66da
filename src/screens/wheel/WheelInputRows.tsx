import { memo } from 'react';

import { Card } from '@/components/layout/Card';
import type { OpeningLot } from '@/logic/wheel/basis';
import type { WheelInputs } from '@/logic/wheel/inputs';
import { format } from '@/state/format';
import { CALCULATOR, FIELDS } from '@/wording/calculator';
import {
  BASIS_KINDS,
  brokerBasisNote,
  sameSharesNote,
  splitPriceNote,
  WHEEL,
  WHEEL_FIELDS,
} from '@/wording/wheel/screen';

import { ChoiceField } from '../calculator/ChoiceField';
import { FieldNote } from '../calculator/FieldNote';
import { NumberRow } from '../calculator/NumberRow';
import { TickerRow } from '../calculator/TickerRow';

/** `basisKind` is null while no basis is typed. */
export function BasisRow({
  basisKind,
  lot,
}: {
  basisKind: WheelInputs['basisKind'] | null;
  lot: OpeningLot;
}) {
  return (
    <NumberRow path="costBasis" {...WHEEL_FIELDS.costBasis} placeholder={WHEEL.basisPlaceholder}>
      {basisKind && (
        <>
          <ChoiceField path="basisKind" underRow {...BASIS_KINDS} />
          {basisKind === 'broker' && <FieldNote text={brokerBasisNote(lot)} testID="result-brokerBasis" />}
          {lot.sharesFromPuts > 0 && (
            <FieldNote text={sameSharesNote(lot, format)} testID="result-sameShares" />
          )}
        </>
      )}
    </NumberRow>
  );
}

/** `afterSplit` is the price that counts, where a split has come since the one in the field. */
export const PriceCard = memo(function PriceCard({ afterSplit }: { afterSplit: number | null }) {
  return (
    <Card rows heading={WHEEL.price}>
      <TickerRow />
      <NumberRow
        path="underlyingPrice"
        {...FIELDS.underlyingPrice}
        placeholder={CALCULATOR.optional}
        note={afterSplit === null ? undefined : splitPriceNote(afterSplit, format)}
      />
    </Card>
  );
});
