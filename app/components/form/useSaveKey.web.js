import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onSave` at Ctrl+Enter or ⌘+Enter, while the form is in front: in a dialog, or under none. */
export default function useSaveKey(onSave, { isInDialog = false } = {}) {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent((event) => {
    const isSaveKey = event.key === 'Enter' && (event.ctrlKey || event.metaKey);
    if (!isSaveKey || !isFocused) return;
    if (document.querySelectorAll('[aria-modal]').length !== Number(isInDialog)) return;
    // Or a button that has the focus would take it for its own Enter.
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) onSave();
  });

  useEffect(() => {
    const listener = (event) => onKey(event);
    document.addEventListener('keydown', listener, { capture: true });
    return () => document.removeEventListener('keydown', listener, { capture: true });
  }, []);
}
