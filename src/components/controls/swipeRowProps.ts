import type { ReactNode } from 'react';

export interface SwipeRowProps {
  onDelete: () => void;
  children: ReactNode;
}
