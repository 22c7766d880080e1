import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { line } from '../../locales/formats';
import { useClient } from '../services/client';
import { useFormats } from '../services/language';
import { selectStranded } from '../store/stranded';
import AppText from './AppText';
import Button from './Button';
import Callout from './Callout';
import ConfirmDialog from './ConfirmDialog';
import useSentText, { sentOf } from './useSentText';

function LeftBy({ memberId, name, timezone, waitsFor, items }) {
  const { t } = useTranslation();
  const formats = useFormats(timezone);
  const sentText = useSentText();
  const { discardUpdatesOf } = useClient();
  const [isAsking, setIsAsking] = useState(false);
  // Whoever holds the phone now reads this, so it has no address or note.
  const textOf = ({ text, note, ...item }) =>
    line(
      t('ride.trip', { number: item.number }),
      sentText(sentOf(item)),
      formats.dateTime(item.at),
    );

  return (
    <Callout role="status">
      <AppText bold>
        {t('seen.stranded.title', {
          count: items.length,
          name: name ?? t('seen.stranded.someone'),
        })}
      </AppText>
      <AppText variant="small">{t(`seen.stranded.${waitsFor}`)}</AppText>
      {waitsFor === 'signIn' && (
        <>
          <AppText variant="small" tone="muted" selectable>
            {items.map(textOf).join('\n')}
          </AppText>
          <Button
            kind="text"
            label={t('seen.stranded.discard')}
            onPress={() => setIsAsking(true)}
          />
        </>
      )}
      {isAsking && (
        <ConfirmDialog
          title={t('seen.stranded.discardTitle')}
          message={t('seen.stranded.discardMessage')}
          confirmLabel={t('seen.stranded.discard')}
          onConfirm={() => discardUpdatesOf(memberId)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Callout>
  );
}

/** Says whose updates wait on this device since they signed out, and for what. */
export default function StrandedUpdates() {
  return useSelector(selectStranded).map((left) => <LeftBy key={left.memberId} {...left} />);
}
