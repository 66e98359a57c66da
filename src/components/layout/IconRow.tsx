import { Icon, type IconName } from '../controls/Icon';
import { ListRow } from './ListRow';

interface Props {
  /** Gives the test id `action-<name>`. */
  name: string;
  icon: IconName;
  title: string;
  detail?: string;
  /** A link leads to another page; the others act at once. */
  look?: 'action' | 'link' | 'destructive';
  onPress: () => void;
}

export function IconRow({ icon, look = 'action', ...row }: Props) {
  const red = look === 'destructive';
  return (
    <ListRow
      {...row}
      tone={red ? 'red' : 'primary'}
      leading={<Icon name={icon} size={22} tone={red ? 'red' : 'blue'} />}
      trailing={look === 'link' && <Icon name="chevron-forward" size={16} tone="secondary" />}
    />
  );
}
