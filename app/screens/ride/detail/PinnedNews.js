import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { awaitsDriver, isNewTrip } from '../../../../rules/ride/seen';
import AppText from '../../../components/AppText';
import Callout from '../../../components/Callout';
import GotIt from '../../../components/GotIt';
import OfficeNews from '../../../components/OfficeNews';
import { space } from '../../../constants/theme';

/** News that came while the trip was open. It stays in sight, however far that is scrolled. */
export default function PinnedNews({ ride }) {
  const { t } = useTranslation();
  const isNew = isNewTrip(ride) && ride.status !== 'cancelled';
  if (!awaitsDriver(ride) || (isNew && ride.status !== 'assigned')) return null;
  return (
    <ScrollView aria-live="polite" style={styles.box} contentContainerStyle={styles.content}>
      {isNew ? (
        <Callout>
          <AppText tone="amber" bold>
            {t('seen.yours')}
          </AppText>
          <GotIt trips={[ride]} />
        </Callout>
      ) : (
        <OfficeNews ride={ride} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  content: { padding: space.page, paddingBottom: space.small },
});
