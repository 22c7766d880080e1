import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { errorText } from '../services/language';
import Button from './Button';
import EmptyState from './EmptyState';

/** Stands in for something that hasn't loaded: a spinner, or the reason. */
export default function Loading({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />;
  if (error.code === 'unreachable') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.notOnDevice')}
        hint={t('common.loadsLater')}
      />
    );
  }
  return (
    <EmptyState icon="alert-circle-outline" title={errorText(error)}>
      {onRetry && <Button kind="outline" label={t('common.tryAgain')} onPress={() => onRetry()} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { margin: 48 },
});
