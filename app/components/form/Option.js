import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import AppText from '../AppText';
import Row from '../Row';

/** One `{label, aside, hint}` in a list to pick from. With `hintLines` it never grows past that. */
export default function Option({ option: { label, aside, hint }, hintLines, ...props }) {
  return (
    <View dataSet={{ option: true }} style={styles.option} {...props}>
      <Row spread wrap={!hintLines}>
        <AppText numberOfLines={hintLines && 1} style={styles.part}>
          {label}
        </AppText>
        {aside ? (
          <AppText variant="small" tone="muted" numberOfLines={1} style={styles.part}>
            {aside}
          </AppText>
        ) : null}
      </Row>
      {hint ? (
        <AppText variant="small" tone="amber" numberOfLines={hintLines}>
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
  part: { flexShrink: 1 },
});
