import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fromTo, line } from '../../../../locales/formats';
import { answerName } from '../../../../locales/reportText';
import { MINUTE } from '../../../../rules/time';
import AppText from '../../../components/AppText';
import ChangedField from '../../../components/ChangedField';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import useSentText from '../../../components/useSentText';
import { space } from '../../../constants/theme';
import { useNow } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';
import { openPosition } from '../../../device/links';
import Correction from './times/Correction';

const asSent = (entry, t, sentText) => sentText(entry);
const around = (subject) => (entry, t, sentText) =>
  t(`${subject}.history.${entry.kind}`, { what: sentText(entry.attempt ?? entry) });
const aboutLate = ({ kind, late }, t) => t(`times.history.${kind}`, late);

// Any other kind of entry has fixed words in the catalogue.
const HEADLINES = {
  tapped: asSent,
  reported: asSent,
  stop_ticked: asSent,
  booked: ({ online }, t) => t(online ? 'common.bookedOnline' : 'detail.history.booked'),
  answered: ({ answer, reportKind, note }, t) =>
    line(t('detail.history.answered', { what: answerName(answer, reportKind, t) }), note),
  told: ({ told }, t) => t('seen.history.told', { name: told.name }),
  loss_seen: (_, t) => t('seen.history.loss_seen'),
  status_set: around('detail'),
  tapped_earlier: around('detail'),
  tapped_after: around('times'),
  cost_added: around('costs'),
  cost_removed: around('costs'),
  cost_corrected: ({ was, cost }, t, sentText) =>
    t('costs.history.cost_corrected', {
      what: fromTo(sentText({ cost: was }), sentText({ cost })),
    }),
  late_used: aboutLate,
  late_dropped: aboutLate,
  message: ({ message: { channel, kind, outcome, to } }, t) =>
    line(
      t(`messages.outcome.${outcome}`, { channel: t(`messages.channel.${channel}`) }),
      t(`messages.kind.${kind}`),
      to,
    ),
  refused: ({ attempt, reason }, t, sentText) =>
    t(`detail.history.refused.${reason}`, {
      what: sentText(attempt),
    }),
};

const wentWrong = ({ kind, message }) =>
  kind === 'refused' || (message && message.outcome !== 'sent');

export default function HistoryEntry({ entry }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const sentText = useSentText();
  const { kind, at, receivedAt, byName, location, changes: { status, ...fields } = {} } = entry;
  const headline = HEADLINES[kind]?.(entry, t, sentText) ?? t(`detail.history.${kind}`);
  const cameLate = Date.parse(receivedAt) - Date.parse(at) > MINUTE;

  return (
    <Row role="listitem" style={styles.entry}>
      <Fill>
        <AppText variant="small" tone={wentWrong(entry) ? 'danger' : 'text'}>
          {headline}
        </AppText>
        {Object.entries(fields).map(([field, change]) => (
          <AppText key={field} variant="small">
            <ChangedField field={field} {...change} />
          </AppText>
        ))}
        {entry.corrections?.map((correction, index) => (
          <Correction key={index} {...correction} />
        ))}
        <AppText variant="caption" tone="muted">
          {line(
            formats.timeBeside(at, now),
            byName,
            cameLate && t('detail.history.received', { time: formats.timeBeside(receivedAt, at) }),
          )}
        </AppText>
      </Fill>
      {location && (
        <IconButton
          icon="map-marker-outline"
          tone="amber"
          label={t('detail.history.where', { what: headline })}
          onPress={() => openPosition(location)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { paddingTop: space.small },
});
