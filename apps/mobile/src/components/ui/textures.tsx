import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const LINE = { fill: 'none', strokeWidth: 1.6, vectorEffect: 'non-scaling-stroke' } as const;
const STRETCHED = { width: '100%', height: '100%', preserveAspectRatio: 'none' } as const;

const CORNER_ARCS = [22, 36, 50, 64]
  .map((radius) => `M${radius * 1.3} 0Q${radius * 1.1} ${radius * 0.95} 0 ${radius}`)
  .join('');

/** Lines across a 100 by 100 box that bend a little further each time, as contours do round a spur. */
function contourLines(count: number): string {
  const gap = 100 / count;
  return Array.from({ length: count }, (_, index) => {
    const y = gap * (index + 0.5);
    const bend = gap * (0.7 + 0.45 * Math.sin(index * 0.9));
    const spur = 46 + 14 * Math.cos(index * 0.7);
    return `M0 ${y}C18 ${y - bend} ${spur - 18} ${y - bend} ${spur} ${y}S84 ${y + bend} 100 ${y - bend / 3}`;
  }).join('');
}

const HILLS = [
  'M0 30 12 16 21 24 36 4 52 26 64 14 78 28 90 10 100 20V50H0Z',
  'M0 38 16 27 30 36 47 22 62 37 80 25 100 36V50H0Z',
  'M0 44Q25 35 50 43T100 41V50H0Z',
];

function Backdrop({ className, children }: { className: string; children: ReactNode }) {
  return (
    <View aria-hidden className={`pointer-events-none absolute ${className}`}>
      {children}
    </View>
  );
}

export const CornerContours = memo(function CornerContours() {
  return (
    <Backdrop className="left-0 top-0">
      <Svg width={86} height={66}>
        <Path d={CORNER_ARCS} stroke={usePalette().contour} opacity={0.11} {...LINE} />
      </Svg>
    </Backdrop>
  );
});

export const WaveContours = memo(function WaveContours({ count }: { count: number }) {
  return (
    <Backdrop className="inset-0">
      <Svg viewBox="0 0 100 100" {...STRETCHED}>
        <Path d={contourLines(count)} stroke={usePalette().contour} opacity={0.09} {...LINE} />
      </Svg>
    </Backdrop>
  );
});

export const Hills = memo(function Hills({ tone }: { tone?: Tone }) {
  const palette = usePalette();
  return (
    <Backdrop className="inset-x-0 bottom-0 h-12">
      <Svg viewBox="0 0 100 50" {...STRETCHED}>
        {HILLS.map((outline) => (
          <Path key={outline} d={outline} fill={palette[tone ?? 'contour']} opacity={0.05} />
        ))}
      </Svg>
    </Backdrop>
  );
});
