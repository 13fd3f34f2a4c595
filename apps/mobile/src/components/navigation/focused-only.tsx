import type { ReactNode } from 'react';

/** A phone's navigator already takes covered screens out of reach. */
export const FocusedOnly = ({ children }: { children: ReactNode }) => children;
