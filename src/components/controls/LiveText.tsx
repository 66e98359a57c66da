import { createContext, useContext, type ComponentProps } from 'react';

import { Text } from './Text';

/** Gives the `LiveText` below it its content. A new value renders none of the memoized views between them. */
export const LiveValue = createContext('');

const Content = () => useContext(LiveValue);

/** Text that changes with each key, in views that do not. */
export function LiveText(props: Omit<ComponentProps<typeof Text>, 'children'>) {
  return (
    <Text {...props}>
      <Content />
    </Text>
  );
}
