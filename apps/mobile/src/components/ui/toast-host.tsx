import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useMessages } from '@/hooks/use-messages';
import { commonMessages } from '@/messages/common';
import { useLatestToast, type ToastContent } from '@/store/toast';
import { Card } from './card';
import { IconBadge } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

const SHOWN_MS = 4000;
const FAILURE_SHOWN_MS = 8000;

const ICONS = {
  green: Check,
  red: TriangleAlert,
  amber: TriangleAlert,
  gold: Info,
  blue: Info,
  neutral: Info,
};

function ToastCard({ title, message, tone = 'green' }: ToastContent) {
  const t = useMessages(commonMessages);
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${message ?? ''}`), [title, message]);

  return (
    <View role="alert" className="w-full max-w-dialog px-4">
      <Card tone={tone} depth="hero" className="flex-row items-center gap-3 py-2 pl-3 pr-1">
        <IconBadge round icon={ICONS[tone]} tone={tone} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          {message ? (
            <Text variant="small" tone="quiet">
              {message}
            </Text>
          ) : null}
        </View>
        <IconButton icon={X} label={t.dismiss} onPress={() => Toast.hide()} />
      </Card>
    </View>
  );
}

const config: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  success: ({ isVisible, props }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

/** Nothing is mounted until the first toast, which keeps the library out of start-up. */
export function ToastHost() {
  const { toast: content } = useLatestToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (content)
      Toast.show({ props: content, visibilityTime: content.tone === 'red' ? FAILURE_SHOWN_MS : SHOWN_MS });
  }, [content]);

  if (!content) return null;
  const toast = <Toast config={config} topOffset={top + 8} />;
  // On iOS a modal screen covers everything else in the app's own view.
  if (Platform.OS !== 'ios') return toast;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}
