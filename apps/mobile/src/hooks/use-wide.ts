import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '@/theme/tokens';

export const useWide = () => useWindowDimensions().width >= WIDE_FROM;
