import type { KeyboardEvent, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { haptics } from '@/lib/haptics';

interface Props extends Omit<PressableProps, 'onPress' | 'children'> {
  /** Needed when the visible text does not name the control. */
  label?: string;
  haptic?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function Touchable({ role = 'button', label, haptic, onPress, className = '', ...props }: Props) {
  function press() {
    if (haptic) (role === 'button' ? haptics.tap : haptics.select)();
    onPress();
  }

  // A browser presses only buttons with the space bar, but people expect it of choices too.
  const keyboard = role !== 'button' &&
    role !== 'link' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        press();
      },
    };

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      className={`active:opacity-70 ${props.disabled ? 'opacity-55' : ''} ${className}`}
      {...keyboard}
      {...props}
    />
  );
}
