import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createPortal, flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import DaySheet from './DaySheet.web';

/** Also for the browser's own Print command. The page is taken as soon as either event returns. */
function useIsPrinting() {
  const [isPrinting, setIsPrinting] = useState(false);
  useEffect(() => {
    const unmounted = new AbortController();
    const { signal } = unmounted;
    const draw = (value) => flushSync(() => setIsPrinting(value));
    window.addEventListener('beforeprint', () => draw(true), { signal });
    window.addEventListener('afterprint', () => draw(false), { signal });
    matchMedia('print').addEventListener('change', ({ matches }) => matches && draw(true), {
      signal,
    });
    return () => unmounted.abort();
  }, []);
  return isPrinting;
}

export default function PrintButton({ view }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isPrinting = useIsPrinting();
  return (
    <>
      <IconButton
        icon="printer-outline"
        label={t('schedule.print.action')}
        onPress={() => window.print()}
      />
      {isFocused && isPrinting && createPortal(<DaySheet view={view} />, document.body)}
    </>
  );
}
