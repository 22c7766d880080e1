import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import useIsWide from '../../../components/useIsWide';

/**
 * Goes to the saved ride's Trip Detail, which on a wide screen is beside the board. It does so in
 * an effect, so that the guard on leaving has stood down.
 */
export default function useLeaveOnceSaved(saved) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  useEffect(() => {
    if (!saved) return;
    if (isWide)
      navigation.popTo('Tabs', { screen: 'Rides', params: { ride: saved.id }, merge: true });
    else navigation.popTo('TripDetail', { id: saved.id });
  }, [navigation, saved, isWide]);
}
