import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { inPlace } from '../../locales/formats';
import { useFormats } from '../services/language';
import AppText from './AppText';

function Side({ parts, tone, changedStyle }) {
  return parts.map(({ text, isChanged }, index) => (
    <AppText key={index} variant="small" tone={tone} style={isChanged && changedStyle}>
      {inPlace(text)}
    </AppText>
  ));
}

/**
 * "pickup 5:45 PM → 6:15 PM", to go inside a line of text. Of a long value it shows the words that
 * changed and those around them, or with `whole` all of it.
 */
export default function ChangedField({ field, from, to, whole }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const sides = useMemo(
    () => formats.difference(field, from, to, whole),
    [formats, field, from, to, whole],
  );
  return (
    <>
      {t(`ride.field.${field}`)} <Side parts={sides.from} tone="muted" changedStyle={styles.old} />
      {' → '}
      <Side parts={sides.to} changedStyle={styles.new} />
    </>
  );
}

const styles = StyleSheet.create({
  old: { textDecorationLine: 'line-through' },
  new: { fontWeight: '700' },
});
