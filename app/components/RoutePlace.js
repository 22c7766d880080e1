import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../constants/theme';
import AppText from './AppText';
import Fill from './Fill';
import Icon from './Icon';
import Touch from './Touch';

const DISC = 32;
const AROUND_DISC = (size.touch - DISC) / 2;

/** One row of a route. With `tick`, the props of a `Touch`, its disc is a control of its own. */
export default function RoutePlace({
  icon,
  label,
  text,
  action,
  tick,
  isFirst,
  isNext,
  isReached,
  isBrief,
  ...touch
}) {
  const Words = touch.onPress ? Touch : View;
  const disc = (
    <View style={[styles.disc, tick && styles.unticked, isReached && styles.reached]}>
      {isReached && <Icon name="check" tone="onAmber" size={18} />}
      {!isReached && !tick && <Icon name={icon} tone="text" size={18} />}
    </View>
  );
  return (
    <>
      {!isFirst && <View style={styles.joint} />}
      <View style={styles.row}>
        {tick && (
          <Touch {...tick} style={styles.tick}>
            {disc}
          </Touch>
        )}
        <Words {...touch} style={[styles.row, styles.place]}>
          {!tick && disc}
          <Fill>
            <AppText variant="label" tone={isNext ? 'amber' : 'muted'}>
              {label}
            </AppText>
            {text !== '' && (
              <AppText
                tone={isReached ? 'muted' : 'text'}
                bold={isNext}
                numberOfLines={isBrief ? 2 : undefined}
              >
                {text}
              </AppText>
            )}
          </Fill>
          {action && <Icon name={action} />}
        </Words>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1, minHeight: size.touch, gap: space.medium, borderRadius: radius.control },
  tick: {
    padding: AROUND_DISC,
    marginLeft: -AROUND_DISC,
    marginRight: space.medium - AROUND_DISC,
    borderRadius: size.touch / 2,
  },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.line,
  },
  unticked: { borderWidth: 2, borderColor: colors.amber, backgroundColor: 'transparent' },
  reached: { backgroundColor: colors.amber },
  joint: {
    width: 2,
    height: 14,
    marginVertical: -5,
    marginLeft: DISC / 2 - 1,
    backgroundColor: colors.amber,
  },
});
