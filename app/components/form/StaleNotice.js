import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fromTo, line } from '../../../locales/formats';
import { RIDE_FIELDS } from '../../../rules/ride/fields';
import { space } from '../../constants/theme';
import { useFormats } from '../../services/language';
import AppText from '../AppText';
import Button from '../Button';
import Callout from '../Callout';
import ChangedField from '../ChangedField';
import Fill from '../Fill';
import Row from '../Row';

const SHARE_OF_SCREEN = 0.4;

function plainText(value, t) {
  if (typeof value === 'boolean') return t(value ? 'saving.on' : 'saving.off');
  if (Array.isArray(value)) return value.map((item) => plainText(item, t)).join('; ');
  return String(value?.text ?? value ?? '');
}

function RideEdit({ byName, receivedAt, status, changes = {} }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View>
      <AppText variant="small" tone="muted">
        {line(byName, formats.time(receivedAt), status && t(`ride.status.${status}`))}
      </AppText>
      {Object.entries(changes).map(([field, change]) => (
        <AppText key={field} variant="small" selectable>
          <ChangedField whole field={field} {...change} />
        </AppText>
      ))}
    </View>
  );
}

function Side({ side, label, text, ...button }) {
  const { t } = useTranslation();
  const action = t(`saving.use.${side}`);
  return (
    <Row wrap>
      <Fill least={150}>
        <AppText variant="small" selectable>
          {text}
        </AppText>
      </Fill>
      <Button kind="outline" label={action} aria-label={`${action}: ${label}`} {...button} />
    </Row>
  );
}

/** Who changed what under a form, whole, and a choice wherever the user changed it too. */
export default function StaleNotice({ form }) {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * SHARE_OF_SCREEN;
  const { changes, clashes, edits } = form.stop;
  const textOf = (name, value) =>
    (form.textOf?.(name, value) ?? plainText(value, t)) || t('ride.none');
  // Only a ride has a history, which also says who it was.
  const isRide = edits.length > 0;
  const unlogged = changes.filter(({ name }) => !(isRide && name in RIDE_FIELDS));

  return (
    <Callout urgent>
      <AppText role="alert" variant="small" bold>
        {t(isRide ? 'errors.stale_version' : 'saving.stale')}
      </AppText>
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.parts} tabIndex={0}>
        {edits.map((entry) => (
          <RideEdit key={entry.seq} {...entry} />
        ))}
        {unlogged.map(({ name, from, to }) => (
          <AppText key={name} variant="small" selectable>
            {form.labelOf(name)}: {fromTo(textOf(name, from), textOf(name, to))}
          </AppText>
        ))}
        {clashes.map((clash) => {
          const label = form.labelOf(clash.name);
          const sides = { theirs: clash.theirs, mine: form.values[clash.name] };
          return (
            <View key={clash.name} style={styles.parts}>
              <AppText variant="small" tone="amber" bold>
                {t('saving.bothChanged', { label })}
              </AppText>
              {Object.entries(sides).map(([side, value]) => (
                <Side
                  key={side}
                  side={side}
                  label={label}
                  text={textOf(clash.name, value)}
                  disabled={form.isPaused}
                  onPress={() => form.choose(clash, side)}
                />
              ))}
            </View>
          );
        })}
      </ScrollView>
      <AppText variant="small" tone="muted">
        {clashes.length > 0 ? t('saving.choose', { count: clashes.length }) : t('saving.check')}
      </AppText>
    </Callout>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.small },
});
