import { memo } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { fromTo, line } from '../../../../locales/formats';
import { uninformedOf } from '../../../../rules/attention';
import { shortPlaceOf } from '../../../../rules/places';
import { isFinished } from '../../../../rules/status';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { colors, space, statusColors } from '../../../constants/theme';
import { rideWordsIn } from '../board/useRideWords';
import staysInSight from './staysInSight';
import useFocusWhen from './useFocusWhen';

// A short ride has no room for its words, and React Native for Web doesn't pass on a `title`.
function showLabelAsTooltip({ target }) {
  target.title = target.getAttribute('aria-label');
}

/** It is handed all that it needs: a hundred blocks that each watched the store would slow every tap. */
function RideBlock({
  t,
  formats,
  ride,
  facts,
  clashes,
  note,
  isProposed,
  isCurrent,
  isPicked,
  takesFocus,
  onPress,
  onFocus,
  ...place
}) {
  const words = rideWordsIn({ t, formats }, ride, facts, clashes);
  const element = useFocusWhen(takesFocus);
  const { id, status, pickup, dropoff } = ride;
  const statusText = t(`ride.status.${status}`);
  const route = dropoff ? fromTo(...[pickup, dropoff].map(shortPlaceOf)) : words.to;
  // Its lane says as much of a ride that hasn't begun.
  const progress = status !== 'scheduled' && status !== 'assigned' && statusText;
  const proposal = note ?? (isProposed && t('schedule.suggested'));
  const warning = !isProposed && words.warning;
  const color = (isProposed && colors.amber) || (warning && colors.danger) || statusColors[status];
  const unseen = uninformedOf(ride, facts.now).length > 0 && t('board.unseen');

  return (
    <Pressable
      ref={element}
      role="button"
      testID="ride-block"
      dataSet={isFinished(ride) ? undefined : { ride: id }}
      aria-current={isCurrent}
      aria-label={line(
        words.time,
        ride.customerName,
        words.passenger,
        `#${ride.number}`,
        route,
        ride.driverName,
        statusText,
        unseen,
        warning,
        proposal,
      )}
      onPress={() => onPress(ride)}
      onFocus={() => onFocus(id)}
      onHoverIn={Platform.OS === 'web' ? showLabelAsTooltip : undefined}
      style={({ pressed }) => [
        styles.block,
        place.scale.boxOf(place),
        { borderColor: color, backgroundColor: `${color}26` },
        isProposed && styles.proposed,
        place.beganEarlier && styles.openStart,
        place.endsLater && styles.openEnd,
        (isCurrent || isPicked || pressed) && styles.current,
      ]}
    >
      <AppText variant="caption" bold numberOfLines={1} style={styles.text}>
        {unseen && <Icon name="eye-off-outline" size={13} />}
        {`${unseen ? ' ' : ''}${words.time.split(' ')[0]} ${ride.customerName}`}
      </AppText>
      <AppText
        variant="caption"
        tone={warning && !proposal ? 'danger' : 'muted'}
        numberOfLines={1}
        style={styles.text}
      >
        {proposal || warning || line(progress, route)}
      </AppText>
    </Pressable>
  );
}

export default memo(RideBlock);

const styles = StyleSheet.create({
  block: {
    justifyContent: 'center',
    paddingLeft: 6,
    paddingRight: 2,
    borderRadius: space.small,
    borderWidth: 1,
    userSelect: 'none',
  },
  text: staysInSight,
  proposed: { borderStyle: 'dashed' },
  openStart: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  current: { backgroundColor: colors.teal, boxShadow: `0 0 0 2px ${colors.text}` },
});
