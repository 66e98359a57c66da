import { Choice } from '@/components/controls/Choice';
import { SearchField } from '@/components/controls/SearchField';
import { narrowTo, useHistoryView } from '@/state/historyView';
import { FILTER_OPTIONS, HISTORY } from '@/wording/history';

/** The search and the type, which History and its export share. Gives the test ids `choice-<name>-<kind>`. */
export function HistoryFilter({ name }: { name: string }) {
  const { kind, search } = useHistoryView();
  return (
    <>
      <SearchField
        name="search"
        label={HISTORY.search}
        value={search}
        onChange={(search) => narrowTo({ search })}
      />
      <Choice
        name={name}
        label={HISTORY.filter}
        options={FILTER_OPTIONS}
        value={kind}
        onChange={(kind) => narrowTo({ kind })}
      />
    </>
  );
}
