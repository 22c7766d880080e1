import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from './TextField';

const OPENING_MS = 150;

export default function OptionSearch({ onChange, onEnter }) {
  const { t } = useTranslation();
  const input = useRef(null);
  // With `autoFocus`, a dialog underneath takes the focus back, and closing loses it altogether.
  useEffect(() => {
    const timer = setTimeout(() => input.current?.focus(), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <TextField
      ref={input}
      icon="magnify"
      label={t('common.search')}
      onChange={onChange}
      onSubmitEditing={onEnter}
      blurOnSubmit={false}
    />
  );
}
