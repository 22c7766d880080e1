import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { colors, space, tint } from '../../../constants/theme';
import RideBlock from './RideBlock';
import TimeOffBlock from './TimeOffBlock';

/** A lane's hours, with those of its rides whose row `isInSight`. One that is filtered out is a blank. */
export default function LaneTrack({
  lane,
  style,
  isInSight,
  picking,
  proposal,
  rides,
  clashes,
  currentId,
  focusId,
  onTimeOff,
  ...shared
}) {
  const { scale } = shared;
  const { picked, aimedId } = picking;
  const isAimedAt = lane.id === aimedId && lane.id !== picked.fromId;

  function draw({ ride, isListed, ...place }) {
    const { id } = ride;
    if (!isListed) return <View key={id} style={[styles.blank, scale.boxOf(place)]} />;
    return (
      <RideBlock
        key={id}
        {...shared}
        {...place}
        ride={rides.get(id) ?? ride}
        clashes={clashes.get(id)}
        note={proposal?.notes.get(id)}
        isProposed={proposal?.choices.has(id)}
        isCurrent={id === currentId && !picked}
        isPicked={id === picked?.block.ride.id}
        takesFocus={id === focusId && !picked}
      />
    );
  }

  return (
    <View
      role="group"
      aria-label={lane.name}
      dataSet={lane.isClosed ? undefined : { lane: lane.id }}
      style={[style, isAimedAt && styles.aimedAt]}
    >
      {lane.timeOff?.map((timeOff) => (
        <TimeOffBlock key={timeOff.id} timeOff={timeOff} scale={scale} onOpen={onTimeOff} />
      ))}
      {lane.blocks.filter(isInSight).map(draw)}
      {isAimedAt && (
        <View aria-hidden style={[styles.landing, scale.boxOf({ ...picked.block, row: 0 })]}>
          <AppText variant="caption" tone="onAmber" bold numberOfLines={2}>
            {picked.block.ride.customerName}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  aimedAt: { backgroundColor: tint(colors.amber) },
  blank: {
    borderRadius: space.small,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  landing: {
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: space.small,
    opacity: 0.85,
    userSelect: 'none',
    backgroundColor: colors.amber,
  },
});
