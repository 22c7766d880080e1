import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../rules/limits';
import TextField from '../../../components/form/TextField';
import IconButton from '../../../components/IconButton';
import useTypingPause from '../../../components/useTypingPause';

/** Searches at each pause in typing. With `onClose` it can be closed even when it is empty. */
export default function SearchBox({ inputRef, view: { query, search }, autoFocus, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(query);
  const [sent, setSent] = useState(query);
  const [followed, setFollowed] = useState(query);

  // Back, a link or a filter can also change the search.
  if (query !== followed) {
    setFollowed(query);
    setSent(query);
    if (query !== sent) setText(query);
  }

  useTypingPause(text.trim(), (wanted) => {
    if (wanted === query) return;
    setSent(wanted);
    search(wanted);
  });

  function close() {
    setText('');
    search('');
    inputRef.current.blur();
    onClose?.();
  }

  return (
    <TextField
      ref={inputRef}
      role="searchbox"
      aria-label={t('board.search.label')}
      placeholder={t('board.search.placeholder')}
      icon="magnify"
      inputMode="search"
      autoCorrect={false}
      autoFocus={autoFocus}
      maxLength={LIMITS.query}
      value={text}
      onChange={setText}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && close()}
      trailing={
        text || onClose ? (
          <IconButton icon="close" tone="muted" label={t('board.search.close')} onPress={close} />
        ) : null
      }
    />
  );
}
