import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Dims the answer to earlier filters while the new one is fetched. */
export function Stale({ when, children }: { when: boolean; children: ReactNode }) {
  return (
    <View aria-busy={when} className={when ? 'opacity-50' : 'opacity-100'}>
      {children}
    </View>
  );
}
