import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { Platform, View } from 'react-native';
import { colors } from '../constants/theme';

/**
 * Decoration only: whatever holds an icon carries the words. Write each name out whole, since the
 * web build keeps only the icons that it finds quoted.
 */
export default function Icon({ name, tone = 'amber', size = 22, color = colors[tone] }) {
  const [hasFont] = useFonts(MaterialCommunityIcons.font);
  // On a slow signal the font comes late, and must not move a button from under a finger.
  const square = { width: size, height: size };
  if (!hasFont) return <View style={square} />;
  // A browser may draw it in another font meanwhile.
  const style = Platform.OS === 'web' ? square : undefined;
  return <MaterialCommunityIcons name={name} size={size} color={color} style={style} aria-hidden />;
}
