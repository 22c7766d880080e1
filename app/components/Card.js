import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../constants/theme';
import Touch from './Touch';

/** An item in a list, pressable if it has `onPress`. */
export default function Card({ style, ...props }) {
  const Container = props.onPress ? Touch : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.tight,
    marginHorizontal: space.page,
    marginBottom: space.small,
    paddingVertical: space.medium,
    paddingHorizontal: space.page,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
