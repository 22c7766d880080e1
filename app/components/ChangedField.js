import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { inPlace } from '../../locales/formats';
import { useFormats } from '../services/language';
import AppText from './AppText';

/** "pickup 5:45 PM → 6:15 PM", to go inside a line of text. */
export default function ChangedField({ field, from, to }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      {t(`ride.field.${field}`)}{' '}
      <AppText variant="small" tone="muted" style={styles.old}>
        {inPlace(formats.value(field, from, to))}
      </AppText>
      {' → '}
      {formats.value(field, to, from)}
    </>
  );
}

const styles = StyleSheet.create({
  old: { textDecorationLine: 'line-through' },
});
