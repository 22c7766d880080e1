import { useWindowDimensions } from 'react-native';
import { size } from '../constants/theme';

export default function useIsWide() {
  return useWindowDimensions().width >= size.wideScreen;
}
