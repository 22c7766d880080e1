import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Touch from '../../../components/Touch';
import { colors, space } from '../../../constants/theme';

const DIAMETER = 56;

/** The room that a list leaves at its end, so that its last ride can be scrolled clear. */
export const NEW_RIDE_CLEARANCE = DIAMETER + 2 * space.page;

/** The "+" that floats over a phone's list. */
export default function NewRideButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Touch aria-label={t('board.newRide')} onPress={onPress} style={styles.button}>
      <Icon name="plus" tone="onAmber" size={28} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.page,
    bottom: space.page,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.amber,
  },
});
