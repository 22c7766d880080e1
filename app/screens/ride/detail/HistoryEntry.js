import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { line } from '../../../../locales/formats';
import { MINUTE } from '../../../../rules/time';
import AppText from '../../../components/AppText';
import ChangedField from '../../../components/ChangedField';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { space } from '../../../constants/theme';
import { useNow } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';
import { openPosition } from '../../../device/links';

const statusOf = ({ status }, t) => t(`ride.status.${status}`);
const reportOf = ({ report }, t) => line(t(`ride.report.${report.kind}`), report.note);

// Any other kind of entry has fixed words in the catalogue.
const HEADLINES = {
  tapped: statusOf,
  reported: reportOf,
  booked: ({ online }, t) => t(online ? 'common.bookedOnline' : 'detail.history.booked'),
  answered: ({ answer }, t) => t('detail.history.answered', { what: t(`detail.answer.${answer}`) }),
  status_set: (entry, t) => t('detail.history.status_set', { what: statusOf(entry, t) }),
  tapped_earlier: (entry, t) => t('detail.history.tapped_earlier', { what: statusOf(entry, t) }),
  message: ({ message: { channel, kind, outcome, to } }, t) =>
    line(
      t(`messages.outcome.${outcome}`, { channel: t(`messages.channel.${channel}`) }),
      t(`messages.kind.${kind}`),
      to,
    ),
  refused: ({ attempt, reason }, t) =>
    t(`detail.history.refused.${reason}`, {
      what: (attempt.report ? reportOf : statusOf)(attempt, t),
    }),
};

const wentWrong = ({ kind, message }) =>
  kind === 'refused' || (message && message.outcome !== 'sent');

export default function HistoryEntry({ entry }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const { kind, at, receivedAt, byName, location, changes: { status, ...fields } = {} } = entry;
  const headline = HEADLINES[kind]?.(entry, t) ?? t(`detail.history.${kind}`);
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
