import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { line } from '../../../../locales/formats';
import { isClash } from '../../../../rules/availability';
import { UNASSIGNED } from '../../../../rules/schedule';
import AppText from '../../../components/AppText';
import { colors, space } from '../../../constants/theme';
import useObstacleText from '../../ride/picker/useObstacleText';
import useFocusWhen from './useFocusWhen';

const DOUBLE_TAP_MS = 400;

const Words = ({ lane, hint, tone = 'muted' }) => (
  <>
    <AppText
      variant="small"
      tone={lane.id === UNASSIGNED ? 'amber' : 'text'}
      bold
      numberOfLines={1}
    >
      {lane.name}
    </AppText>
    <AppText variant="caption" tone={tone} numberOfLines={2}>
      {hint}
    </AppText>
  </>
);

function DropTarget({ lane, style, picking: { picked, aimedId, isPlanKnown, obstacleIn, drop } }) {
  const { t } = useTranslation();
  const textOf = useObstacleText();
  const isAimedAt = lane.id === aimedId;
  const element = useFocusWhen(isAimedAt && picked.by === 'keys');
  const { ride } = picked.block;
  const isOther = lane.id !== UNASSIGNED && lane.id !== picked.fromId;
  const obstacle = isOther && obstacleIn(lane.id);
  const verdict = obstacle
    ? { hint: textOf(obstacle, ride), tone: isClash(obstacle) ? 'danger' : 'amber' }
    : { hint: isOther && isPlanKnown && t('schedule.move.free'), tone: 'good' };
  return (
    <Pressable
      ref={element}
      role="button"
      aria-label={line(
        t('schedule.move.to', { number: ride.number, name: lane.name }),
        verdict.hint,
      )}
      dataSet={{ lane: lane.id }}
      onPress={() => drop(lane.id)}
      style={({ pressed, hovered }) => [
        style,
        styles.name,
        styles.target,
        (isAimedAt || pressed || hovered) && styles.aimedAt,
      ]}
    >
      <Words lane={lane} {...verdict} />
    </Pressable>
  );
}

function Owner({ lane, style, onTimeOff }) {
  const { t } = useTranslation();
  // It appears under the finger that has just dropped a ride, which may well tap twice.
  const isSettled = useRef(false);
  useEffect(() => {
    const timer = setTimeout(() => (isSettled.current = true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const hint = line(lane.about, t('schedule.rides', { count: lane.blocks.length }));
  const Frame = lane.owner ? Pressable : View;
  const asButton = lane.owner && {
    role: 'button',
    'aria-label': line(lane.name, hint, t('planning.timeOff.add')),
    onPress: () => isSettled.current && onTimeOff({ owner: lane.owner }),
  };
  return (
    <Frame
      {...asButton}
      dataSet={lane.isClosed ? undefined : { lane: lane.id }}
      style={[style, styles.name]}
    >
      <Words lane={lane} hint={hint} />
    </Frame>
  );
}

/** Whose lane it is. While a ride is picked up, it says whether they can take it, and takes it when pressed. */
export default function LaneName(props) {
  return props.picking.picked && !props.lane.isClosed ? (
    <DropTarget {...props} />
  ) : (
    <Owner {...props} />
  );
}

const styles = StyleSheet.create({
  name: { justifyContent: 'center', paddingHorizontal: space.small, userSelect: 'none' },
  target: { backgroundColor: colors.card, outlineOffset: -2 },
  aimedAt: { backgroundColor: colors.navy },
});
