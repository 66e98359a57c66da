import { useRecyclingState } from '@shopify/flash-list';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/controls/Icon';
import { SwipeRow } from '@/components/controls/SwipeRow';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Hairline } from '@/components/layout/Hairline';
import { Inline } from '@/components/layout/Inline';
import { NO_FIGURE } from '@/logic/numbers/format';
import type { Calculation } from '@/logic/records/calculation';
import { format } from '@/state/format';
import { RADIUS, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { TYPE } from '@/theme/type';
import { ACTIONS } from '@/wording/actions';
import { HISTORY, rowActionsLabel, rowDetail } from '@/wording/history';
import { keyFigure } from '@/wording/records';
import type { KeyFigure } from '@/wording/report';

import { deleteWithUndo } from './actions';

interface Props {
  record: Calculation;
  first: boolean;
  last: boolean;
  onOpen: (record: Calculation) => void;
  onRename: (record: Calculation) => void;
}

function Labelled({ label, value, tone, variant }: KeyFigure & { variant: 'amount' | 'smallValue' }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text variant="note" tone="secondary">
        {label}
      </Text>
      <Text variant={variant} tone={tone}>
        {value}
      </Text>
    </View>
  );
}

export function SavedRow({ record, first, last, onOpen, onRename }: Props) {
  const styles = useStyles();
  const [unfolded, setUnfolded] = useRecyclingState(false, [record.id, record.title]);
  const figure: KeyFigure = keyFigure(record, format);
  const { second } = figure;
  const remove = () => deleteWithUndo(record);

  return (
    <View style={[styles.frame, first && styles.first, last && styles.last]}>
      {!first && (
        <View style={styles.inset}>
          <Hairline />
        </View>
      )}
      {/* The key closes a swiped row when the list recycles it for another record. */}
      <SwipeRow key={record.id} onDelete={remove}>
        <View style={styles.row}>
          <Touchable testID="history-row" onPress={() => onOpen(record)} style={styles.summary}>
            <Text variant="rowTitle" numberOfLines={3}>
              {record.title}
            </Text>
            <View style={styles.line}>
              <Text variant="note" tone="secondary" style={styles.detail}>
                {rowDetail(record)}
              </Text>
              <View style={styles.figures}>
                <Labelled {...figure} variant="amount" />
                {second && second.value !== NO_FIGURE && <Labelled {...second} variant="smallValue" />}
              </View>
            </View>
          </Touchable>
          <Touchable
            testID="action-rowActions"
            aria-label={rowActionsLabel(record)}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            style={styles.more}>
            <Icon name="ellipsis-vertical" tone={unfolded ? 'blue' : 'secondary'} />
          </Touchable>
        </View>
      </SwipeRow>
      {unfolded && (
        <Inline style={styles.actions}>
          <Button
            name="rename"
            look="tinted"
            icon="pencil-outline"
            label={HISTORY.rename}
            onPress={() => onRename(record)}
            style={styles.action}
          />
          <Button
            name="delete"
            look="tinted"
            icon="trash-outline"
            destructive
            label={ACTIONS.delete}
            onPress={remove}
            style={styles.action}
          />
        </Inline>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ card }) => ({
  frame: { marginHorizontal: SPACE.l, backgroundColor: card, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  inset: { marginLeft: SPACE.l },
  row: { flexDirection: 'row', backgroundColor: card },
  summary: { flex: 1, gap: SPACE.xs, paddingLeft: SPACE.l, paddingVertical: SPACE.m },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: SPACE.s,
    maxWidth: '100%',
  },
  detail: { flexGrow: 1, flexBasis: TYPE.note.fontSize * 8, maxWidth: '100%' },
  figures: { gap: SPACE.hair, maxWidth: '100%' },
  more: { alignItems: 'center' },
  actions: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
  action: { flexGrow: 1 },
}));
