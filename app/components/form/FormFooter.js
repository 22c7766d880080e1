import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/connection';
import AppText from '../AppText';
import Button from '../Button';
import Footer from '../Footer';
import Row from '../Row';
import useIsWide from '../useIsWide';
import LeaveGuard from './LeaveGuard';
import SaveOutcome from './SaveOutcome';
import useSaveKey from './useSaveKey';

/** The foot of a screen that is a form from `useForm`. `onSaved(result)` leaves the screen. */
export default function FormFooter({ form, submitLabel, onSaved }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const hasKeyboard = useIsWide() && Platform.OS === 'web';
  const { saved } = form;
  useSaveKey(() => isOffline || saved || form.submit());

  // In an effect, so that the guard on leaving has stood down.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave(saved.result);
  }, [saved]);

  return (
    <Footer>
      <SaveOutcome form={form} />
      {isOffline && (
        <AppText variant="small" tone="muted">
          {t('saving.offline')}
        </AppText>
      )}
      <Row>
        {hasKeyboard && (
          <AppText variant="caption" tone="muted" style={styles.share}>
            {t('saving.key')}
          </AppText>
        )}
        <Button
          label={submitLabel ?? t('common.save')}
          busy={form.isSubmitting || saved}
          disabled={isOffline || form.mustWait}
          onPress={form.submit}
          style={styles.share}
        />
      </Row>
      <LeaveGuard form={form} />
      {form.question}
    </Footer>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
});
