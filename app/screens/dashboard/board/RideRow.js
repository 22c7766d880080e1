import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import IconButton from '../../../components/IconButton';
import { space } from '../../../constants/theme';
import { selectRide } from '../../../store/shownRides';
import PhoneRow from './PhoneRow';
import TableRow from './TableRow';

/** A row follows its own ride in the store, so that a driver's tap redraws that row and no other. */
function RideRow({ id, isWide, onOpen, onAssign, onTick, onHover, ...shown }) {
  const { t } = useTranslation();
  const ride = useSelector((state) => selectRide(state, id));
  if (!ride) return null;

  const Layout = isWide ? TableRow : PhoneRow;
  const isSelecting = shown.isTicked !== undefined;
  const offersDriver = ride.status === 'scheduled' && !isSelecting;
  const tick = () => onTick(id);
  const touch = isSelecting
    ? { role: 'checkbox', 'aria-checked': shown.isTicked, onPress: tick }
    : { onPress: () => onOpen(id), onLongPress: isWide ? undefined : tick };
  return (
    <View testID="ride-row" onPointerEnter={() => onHover(id)} onPointerLeave={() => onHover(null)}>
      <Layout {...shown} ride={ride} leavesCorner={offersDriver} touch={touch} />
      {/* Laid over the row, since one button can't hold another. */}
      {offersDriver && (
        <View style={[styles.corner, isWide ? styles.ofTable : styles.ofCard]}>
          <IconButton
            icon="account-plus-outline"
            tone="amber"
            label={t('board.assign', { number: ride.number })}
            onPress={() => onAssign(id)}
          />
        </View>
      )}
    </View>
  );
}

export default memo(RideRow);

const styles = StyleSheet.create({
  corner: { position: 'absolute' },
  ofTable: { right: space.tight, top: 0, bottom: 0, justifyContent: 'center' },
  ofCard: { right: space.large, bottom: space.small },
});
