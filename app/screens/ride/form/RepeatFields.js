import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '../../../../rules/ride/series';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import MomentField from '../../../components/form/MomentField';
import TextField from '../../../components/form/TextField';
import Row from '../../../components/Row';
import { size, space } from '../../../constants/theme';
import { useFormats } from '../../../services/language';

function Weekdays({ value: chosen, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const toggle = (weekday) =>
    onChange(WEEKDAYS.filter((other) => chosen.includes(other) !== (other === weekday)));
  return (
    <View style={styles.weekdays}>
      <AppText variant="caption" tone="muted">
        {t('series.repeat')}
      </AppText>
      <Row wrap role="group" aria-label={t('series.repeat')} style={styles.chips}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formats.weekday(weekday)}
            selected={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
            style={styles.chip}
          />
        ))}
      </Row>
    </View>
  );
}

/** `places` are those of the rides that the form would book, once it says enough to tell. */
export default function RepeatFields({ form: { field, values }, places }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const repeats = values.repeat.weekdays.length > 0;
  const last = places.at(-1);
  const notes = [
    repeats &&
      last &&
      t('series.span', {
        count: places.length,
        first: formats.day(places[0].day),
        last: formats.day(last.day),
      }),
    last?.car > 1 && t('series.eachCar'),
  ].filter(Boolean);

  return (
    <FormSection title={t('series.title')}>
      <FieldRow least={[380, 160, 70]}>
        <Weekdays {...field('repeat.weekdays')} />
        {repeats && (
          <MomentField mode="date" label={t('series.until')} {...field('repeat.until')} />
        )}
        <TextField label={t('series.cars')} kind="number" selectTextOnFocus {...field('cars')} />
      </FieldRow>
      {notes.length > 0 && (
        <AppText role="status" variant="small" tone="amber">
          {notes.join(' ')}
        </AppText>
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  weekdays: { gap: space.tight },
  chips: { columnGap: 3 },
  chip: { minWidth: size.touch, paddingHorizontal: space.tight, alignItems: 'center' },
});
