import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { colors, radius, space } from '../../../constants/theme';

/** Floats over the top of the list, and says what is out of sight there. */
export default function ListPill({ children }) {
  return (
    <View aria-hidden style={styles.pill}>
      <AppText variant="caption" bold>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: space.tight,
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingVertical: space.tight,
    paddingHorizontal: space.medium,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.navy,
  },
});
