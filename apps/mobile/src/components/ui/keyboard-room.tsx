import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/** Android draws edge to edge and no longer resizes the window for the keyboard, so both platforms pad. */
export function KeyboardRoom({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
