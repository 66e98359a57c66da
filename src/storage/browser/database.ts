import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';

const NAME = 'options-premium-calculator';
const RECORDS = 'records';

interface Schema extends DBSchema {
  [RECORDS]: { key: string; value: string };
}

export type Table<Mode extends IDBTransactionMode> = IDBPObjectStore<
  Schema,
  [typeof RECORDS],
  typeof RECORDS,
  Mode
>;

/** One IndexedDB table of texts by key. It opens when first used, and again after the browser has closed it. */
export function createDatabase() {
  let opening: Promise<IDBPDatabase<Schema>> | null = null;
  const forget = () => void (opening = null);

  async function begin<Mode extends IDBTransactionMode>(mode: Mode) {
    opening ??= openDB<Schema>(NAME, 1, {
      upgrade: (database) => database.createObjectStore(RECORDS),
      blocking(_from, _to, { target }) {
        (target as IDBDatabase).close();
        forget();
      },
      terminated: forget,
    });
    try {
      // Strict: a write is over only once it is on the disk.
      return (await opening).transaction(RECORDS, mode, { durability: 'strict' });
    } catch (error) {
      forget();
      throw error;
    }
  }

  async function transact<Mode extends IDBTransactionMode, Result>(
    mode: Mode,
    work: (table: Table<Mode>) => Promise<Result>,
  ): Promise<Result> {
    const transaction = await begin(mode);
    const attempt = async () => {
      try {
        return await work(transaction.store);
      } catch (error) {
        // A refused request has ended the transaction. After any other failure it would commit the half done.
        if (!transaction.error) transaction.abort();
        throw error;
      }
    };
    const [result] = await Promise.all([attempt(), transaction.done]);
    return result;
  }

  return {
    read: <Result>(work: (table: Table<'readonly'>) => Promise<Result>) => transact('readonly', work),
    /** All or nothing. `work` may wait only for the table. */
    write: <Result>(work: (table: Table<'readwrite'>) => Promise<Result>) => transact('readwrite', work),
  };
}

export type Database = ReturnType<typeof createDatabase>;
