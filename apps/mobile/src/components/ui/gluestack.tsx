import { config } from '@gluestack-ui/config';
import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed/build/components/Progress';
import { GluestackUIStyledProvider } from '@gluestack-ui/themed/build/components/Provider';
import { Switch } from '@gluestack-ui/themed/build/components/Switch';
import type { ReactNode } from 'react';
import { MEDIA, PALETTES, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

// All of gluestack enters here, by a lazy import, since its style engine would slow start-up.

const { light, dark } = PALETTES;

const themedConfig = {
  ...config,
  tokens: {
    ...config.tokens,
    colors: {
      ...config.tokens.colors,
      primary400: dark.green,
      primary500: light.green,
      backgroundLight300: light.line,
      backgroundDark700: dark.line,
    },
  },
};

function Themed({ children }: { children: ReactNode }) {
  return (
    <GluestackUIStyledProvider config={themedConfig} colorMode={usePalette().scheme}>
      {children}
    </GluestackUIStyledProvider>
  );
}

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ThemedSwitch({ label, value, onChange }: SwitchProps) {
  const palette = usePalette();
  const thumb = { thumbColor: MEDIA.ink, activeThumbColor: MEDIA.ink };
  return (
    <Themed>
      <Switch
        aria-label={label}
        value={value}
        onToggle={onChange}
        trackColor={{ false: palette.edge, true: palette.green }}
        {...thumb}
      />
    </Themed>
  );
}

export function ThemedProgress({ label, percent, tone }: { label: string; percent: number; tone: Tone }) {
  const palette = usePalette();
  return (
    <Themed>
      <Progress aria-label={label} value={percent} style={{ height: '100%' }}>
        <ProgressFilledTrack style={{ height: '100%', backgroundColor: palette[tone] }} />
      </Progress>
    </Themed>
  );
}
