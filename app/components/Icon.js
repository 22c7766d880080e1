import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { View } from 'react-native';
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
  return (
    <MaterialCommunityIcons name={name} size={size} color={color} style={square} aria-hidden />
  );
}
