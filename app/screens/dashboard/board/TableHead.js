import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { space } from '../../../constants/theme';
import { columns, useHasRouteColumn } from './columns';
import { TICK_BOX_SIZE } from './TickBox';

const TITLES = {
  time: 'common.pickup',
  customer: 'common.customer',
  route: 'form.route',
  driver: 'common.driver',
  status: 'common.status',
};

export default function TableHead({ isSelecting }) {
  const { t } = useTranslation();
  const hasRoute = useHasRouteColumn();
  return (
    <View aria-hidden style={[columns.row, styles.head]}>
      {isSelecting && <View style={styles.overTicks} />}
      {Object.keys(TITLES)
        .filter((name) => hasRoute || name !== 'route')
        .map((name) => (
          <AppText key={name} variant="label" tone="muted" numberOfLines={1} style={columns[name]}>
            {t(TITLES[name])}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overTicks: { width: TICK_BOX_SIZE },
  head: { paddingTop: space.medium, paddingBottom: space.small },
});
