import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Loading from '../../components/Loading';
import { colors } from '../../constants/theme';
import { useRide } from '../../services/rides.service';
import KeepLit from './sign/KeepLit';
import SignBoard from './sign/SignBoard';

export default function PickupSign({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const { ride, error } = useRide(params.id);
  const isFocused = useIsFocused();
  const isOn = Boolean(ride) && ride.status !== 'cancelled';
  const [wasOn, setWasOn] = useState(isOn);
  if (isOn && !wasOn) setWasOn(true);

  // Nothing may cover the sign, so it gives way when there is no longer anyone to wait for.
  const isCalledOff = isFocused && wasOn && !isOn;
  useEffect(() => {
    if (isCalledOff) navigation.popTo('TripDetail', { id: params.id, unasked: true });
  }, [isCalledOff, navigation, params.id]);

  return (
    <View style={styles.sign}>
      <Pressable
        role="button"
        aria-label={t('trips.signLabel', { text: ride?.signText ?? '' })}
        onPress={() => navigation.goBack()}
        style={styles.sign}
      >
        {isFocused && <StatusBar hidden />}
        {isFocused && (ride ? <SignBoard text={ride.signText} /> : <Loading error={error} />)}
      </Pressable>
      {isFocused && ride && <KeepLit />}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
