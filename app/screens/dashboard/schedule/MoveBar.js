import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import useIsWide from '../../../components/useIsWide';
import { errorText, useFormats } from '../../../services/language';
import BoardBar from '../board/BoardBar';

function outcomeText({ ride, error, isUndone }, name, kind, t) {
  if (error?.code === 'unreachable') return t('schedule.move.unanswered', { ride: name });
  if (error) return t('schedule.move.refused', { ride: name, reason: errorText(error) });
  const holder =
    kind === 'car'
      ? (ride.car?.name ?? t('schedule.noCar'))
      : (ride.driverName ?? t('ride.unassigned'));
  return t(isUndone ? 'schedule.move.undone' : 'schedule.move.done', { ride: name, name: holder });
}

/** Under the lanes: how to move a ride, which one is being moved, or what came of the last move. */
export default function MoveBar({
  kind,
  picking,
  moves,
  movable,
  isLoading,
  showsHint,
  onOpen,
  children,
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const hasMouse = useIsWide() && Platform.OS === 'web';
  const nameOf = (ride) => `#${ride.number} ${formats.time(ride.pickupAt)} ${ride.customerName}`;
  const { picked, pickUp, cancel } = picking;
  const { outcome, isSaving } = moves;

  if (picked && picked.by !== 'drag') {
    const { ride } = picked.block;
    const open = () => {
      cancel();
      onOpen(ride.id);
    };
    return (
      <BoardBar
        title={nameOf(ride)}
        text={t(hasMouse ? 'schedule.move.pickByKeys' : 'schedule.move.pickByTap')}
      >
        <Button kind="outline" label={t('schedule.move.open')} onPress={open} />
        <IconButton icon="close" label={t('common.cancel')} onPress={cancel} />
      </BoardBar>
    );
  }

  if (!showsHint && !outcome) return null;
  const hint = hasMouse ? 'schedule.move.dragHint' : 'schedule.move.tapHint';
  const text = outcome && (
    <AppText variant="small" tone={outcome.error ? 'danger' : 'text'} bold>
      {outcomeText(outcome, nameOf(outcome.ride), kind, t)}
    </AppText>
  );
  return (
    <BoardBar
      text={
        text ?? t((isSaving && 'schedule.move.saving') || (isLoading && 'common.loading') || hint)
      }
    >
      {!outcome && children}
      {movable && (
        <Button
          kind="text"
          label={t('schedule.move.start', { number: movable.number })}
          onPress={() => pickUp(movable.id, hasMouse ? 'keys' : 'tap')}
        />
      )}
      {outcome?.undo && (
        <Button kind="outline" icon="undo" label={t('schedule.move.undo')} onPress={outcome.undo} />
      )}
    </BoardBar>
  );
}
