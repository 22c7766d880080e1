import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import DiscardDialog from './DiscardDialog';

const askBrowser = (event) => event.preventDefault();

/** Asks before the screen, or the browser's tab, is left with unsaved changes. */
export default function LeaveGuard({ form }) {
  const hasChanges = (form.hasChanges || Boolean(form.lastTry)) && !form.saved;
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return undefined;
    window.addEventListener('beforeunload', askBrowser);
    return () => window.removeEventListener('beforeunload', askBrowser);
  }, [hasChanges]);

  if (!leaving) return null;
  return (
    <DiscardDialog
      form={form}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
