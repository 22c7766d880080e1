import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import AppText from '../AppText';

/** One `{label, hint}` in a list to pick from. */
export default function Option({ option: { label, hint }, ...props }) {
  return (
    <View dataSet={{ option: true }} style={styles.option} {...props}>
      <AppText>{label}</AppText>
      {hint ? (
        <AppText variant="small" tone="amber">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingVertical: space.small,
    paddingHorizontal: space.medium,
  },
});
