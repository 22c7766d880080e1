import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../constants/theme';

/**
 * Decoration only: whatever holds an icon carries the words. Write each name out whole, since the
 * web build keeps only the icons that it finds quoted.
 */
export default function Icon({ name, tone = 'amber', size = 22, color = colors[tone] }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
