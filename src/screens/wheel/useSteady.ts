import { useMemo } from 'react';

/** The same object for as long as plain data stays equal, so that what shows it need not render. */
export function useSteady<Data>(data: Data): Data {
  const text = JSON.stringify(data);
  return useMemo(() => JSON.parse(text) as Data, [text]);
}
