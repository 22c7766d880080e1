import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsDense } from '../../../components/form/dense';
import { colors, space } from '../../../constants/theme';

const ROUTE_COLUMN_FROM = 1240;

/** On a narrower screen the route is left to the Trip Detail beside the table. */
export function useHasRouteColumn() {
  const isBesideForm = useIsDense();
  return useWindowDimensions().width >= ROUTE_COLUMN_FROM && !isBesideForm;
}

export const columns = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingVertical: space.tight,
    paddingHorizontal: space.page,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  time: { flex: 7, minWidth: 68 },
  customer: { flex: 18 },
  route: { flex: 24 },
  driver: { flex: 15 },
  status: { flex: 26, minWidth: 184 },
});
