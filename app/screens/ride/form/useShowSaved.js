import { useNavigation } from '@react-navigation/native';
import useIsWide from '../../../components/useIsWide';

/**
 * Leaves the form for a saved ride's Trip Detail, which on a wide screen is beside the board. It
 * closes no screen but its own: another form may be waiting further back.
 */
export default function useShowSaved() {
  const navigation = useNavigation();
  const isWide = useIsWide();
  return ({ id }) => {
    const { name, params } = navigation.getState().routes.at(-2);
    if (name === 'TripDetail' && params.id === id) navigation.goBack();
    else if (name === 'Tabs' && isWide)
      navigation.popTo('Tabs', { screen: 'Rides', params: { ride: id }, merge: true });
    else navigation.replace('TripDetail', { id });
  };
}
