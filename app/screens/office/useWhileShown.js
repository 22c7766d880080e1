import { useIsFocused } from '@react-navigation/native';

/** Query options for what the live feed doesn't carry: it is fetched whenever its screen comes up. */
export default function useWhileShown() {
  return { skip: !useIsFocused(), refetchOnMountOrArgChange: true };
}
