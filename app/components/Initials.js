import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';
import { charactersOf } from '../../rules/text';
import { colors } from '../constants/theme';

const initialsOf = (name) =>
  name
    .split(/\s+/, 2)
    .map((word) => charactersOf(word)[0])
    .join('')
    .toUpperCase();

export default function Initials({ name, size = 64, tone = 'amber' }) {
  return (
    <Avatar.Text
      aria-hidden
      label={initialsOf(name)}
      size={size}
      color={colors[tone]}
      maxFontSizeMultiplier={1}
      style={styles.circle}
      labelStyle={[styles.letters, { fontSize: size * 0.375 }]}
    />
  );
}

const styles = StyleSheet.create({
  circle: { backgroundColor: colors.teal },
  letters: { fontWeight: '700' },
});
