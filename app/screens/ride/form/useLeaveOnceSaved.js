import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes to the saved ride's Trip Detail, in an effect so that the guard on leaving has stood down. */
export default function useLeaveOnceSaved(saved) {
  const navigation = useNavigation();
  useEffect(() => {
    if (saved) navigation.popTo('TripDetail', { id: saved.id });
  }, [navigation, saved]);
}
