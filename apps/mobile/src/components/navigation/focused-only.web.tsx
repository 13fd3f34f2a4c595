import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/** A covered screen stays in the page, where the keyboard and screen readers would still reach it. */
export function FocusedOnly({ children }: { children: ReactNode }) {
  return (
    <div inert={!useIsFocused()} className="flex min-h-0 flex-1 flex-col">
      {children}
    </div>
  );
}
