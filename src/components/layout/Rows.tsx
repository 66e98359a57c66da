import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Hairline } from './Hairline';

/** Its children, with a hairline between each two. */
export function Rows({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Hairline />}
        {row}
      </Fragment>
    ));
}
