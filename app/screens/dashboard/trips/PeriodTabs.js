import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { awaitsDriver } from '../../../../rules/ride/seen';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touch from '../../../components/Touch';
import { colors, radius, size, space } from '../../../constants/theme';
import useOwnTrips from './useOwnTrips';

export const PERIODS = ['today', 'upcoming', 'past'];

export default function PeriodTabs({ period, onChange }) {
  const { t } = useTranslation();
  const { trips, periods } = useOwnTrips();
  // Otherwise a new or changed trip for another day would arrive out of sight.
  const hasUpcomingNews = trips.some((trip) => awaitsDriver(trip) && periods.upcoming(trip));

  return (
    <View role="tablist" style={styles.pill}>
      {PERIODS.map((name) => {
        const isActive = name === period;
        const hasNews = name === 'upcoming' && hasUpcomingNews;
        return (
          <Touch
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={hasNews ? t('trips.upcomingNews') : undefined}
            onPress={() => onChange(name)}
            style={[styles.tab, isActive && styles.active]}
          >
            <AppText variant="small" tone={isActive ? 'amber' : 'text'} bold>
              {t(`trips.period.${name}`)}
            </AppText>
            {hasNews && <Icon name="circle" size={9} />}
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: space.page,
    marginBottom: space.medium,
    padding: 3,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
  },
  tab: {
    flexGrow: 1,
    minWidth: '33%',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    borderRadius: radius.sheet,
  },
  active: { backgroundColor: colors.teal },
});
