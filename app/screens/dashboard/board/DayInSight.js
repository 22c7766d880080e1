import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { colors, radius, space } from '../../../constants/theme';
import { useFormats } from '../../../services/language';

/** The date of the list's top ride, floating over it once its heading has scrolled away. */
export default function DayInSight({ ride }) {
  const formats = useFormats();
  return (
    <View aria-hidden style={styles.pill}>
      <AppText variant="caption" bold>
        {formats.date(ride.pickupAt)}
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
