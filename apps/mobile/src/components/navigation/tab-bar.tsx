import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { Icon, type IconType } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { navigationMessages } from '@/messages/navigation';

export const TABS = [
  { name: 'index', icon: House },
  { name: 'reports', icon: ClipboardList },
  { name: 'map', icon: MapIcon },
  { name: 'emergency', icon: PhoneCall },
] as const;

const SPRING = { damping: 15, stiffness: 400, mass: 0.8, useNativeDriver: Platform.OS !== 'web' };

interface TabProps {
  label: string;
  icon: IconType;
  selected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, selected, onPress }: TabProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();
  const tone = selected ? 'green' : 'quiet';

  function press() {
    if (!still)
      Animated.sequence([1.15, 1].map((toValue) => Animated.spring(scale, { toValue, ...SPRING }))).start();
    onPress();
  }

  return (
    <Touchable
      haptic
      role="tab"
      aria-selected={selected}
      onPress={press}
      className="min-h-[60px] flex-1 items-center justify-center gap-1"
    >
      {selected && <View className="absolute top-0 h-[3px] w-8 rounded-b-full bg-green" />}
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon icon={icon} size={22} tone={tone} />
      </Animated.View>
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useMessages(navigationMessages);
  return (
    <View role="navigation" className="border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-readable flex-row self-center">
        {TABS.map(({ name, icon }) => (
          <Tab
            key={name}
            label={t.tabs[name]}
            icon={icon}
            selected={state.routes[state.index]?.name === name}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}
