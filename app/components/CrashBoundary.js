import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../constants/theme';
import { reportCrash } from '../device/crashes';
import Button from './Button';
import EmptyState from './EmptyState';
import OfflineBanner from './OfflineBanner';
import Scroll from './Scroll';

function Crashed({ onReopen }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <OfflineBanner />
      <Scroll role="alert" contentStyle={styles.centered}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.crash.title')}
          hint={t('common.crash.hint')}
        >
          <Button label={t('common.crash.reopen')} onPress={onReopen} />
        </EmptyState>
      </Scroll>
    </SafeAreaView>
  );
}

/** Stands in for screens that threw. The client lives above it, so waiting taps are still sent. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  reopen = () => {
    // The browser's address would lead straight back to the screen that failed.
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/app/');
    this.setState({ hasCrashed: false });
  };

  render() {
    return this.state.hasCrashed ? <Crashed onReopen={this.reopen} /> : this.props.children;
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
