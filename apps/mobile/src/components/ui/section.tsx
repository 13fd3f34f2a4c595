import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconType } from './icon';
import { Text } from './text';

interface Props extends Pick<ViewProps, 'onLayout' | 'children'> {
  title: string;
  icon?: IconType;
  /** A few quiet words or a control at the end of the heading's line. */
  aside?: ReactNode;
  ruled?: boolean;
}

export function Section({ title, icon, aside, ruled, onLayout, children }: Props) {
  return (
    <View onLayout={onLayout} className={`gap-3 ${ruled ? 'border-b border-line py-4' : ''}`}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {icon && <Icon icon={icon} />}
        <Text role="heading" variant="subheading" className="shrink grow">
          {title}
        </Text>
        {typeof aside === 'string' ? (
          <Text variant="small" tone="quiet">
            {aside}
          </Text>
        ) : (
          aside
        )}
      </View>
      {children}
    </View>
  );
}
