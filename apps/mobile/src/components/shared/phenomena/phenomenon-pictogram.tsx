import { PHENOMENA, type PhenomenonType } from '@landslide/domain';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '@/theme/use-palette';

interface Props {
  type: PhenomenonType;
  size?: number;
  color?: string;
}

/** Decorative: the type's name always stands beside it. */
export function PhenomenonPictogram({ type, size = 40, color }: Props) {
  const palette = usePalette();
  const ink = color ?? palette.ink;
  const { ground, subject, lines } = PHENOMENA[type].pictogram;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G
          fill={ink}
          stroke={ink}
          strokeWidth={size < 32 ? 2.6 : 2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={ground} fillOpacity={0.07} />
          <Path d={subject} fillOpacity={0.35} />
          <Path d={lines} fill="none" />
        </G>
      </Svg>
    </View>
  );
}
