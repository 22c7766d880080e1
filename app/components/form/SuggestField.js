import { useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { wordsOf } from '../../../rules/search';
import { matchesSpelledTerms, spelledTermsOf } from '../../../rules/spellings';
import { colors, radius, space } from '../../constants/theme';
import AppText from '../AppText';
import Fill from '../Fill';
import Icon from '../Icon';
import { useReveal } from '../Scroll';
import Touch from '../Touch';
import useTypingPause from '../useTypingPause';
import Option from './Option';
import TextField from './TextField';

// Closing moves everything below the list, so it waits for the click that took the focus to land.
const CLOSE_AFTER_BLUR_MS = 300;
const ARROWS = { ArrowDown: 1, ArrowUp: -1 };
const NONE = -1;

const keepFocus = (event) => event.preventDefault();

/** Until what is typed has its answer, the last one's suggestions stay only if they still fit. */
const stillFitting = (suggestions, query) =>
  suggestions.filter(({ label, hint = '' }) =>
    matchesSpelledTerms(wordsOf(`${label} ${hint}`), spelledTermsOf(query)),
  );

/**
 * A text field that calls any `onSearch(text)` at each pause in typing, and lists `suggestions`, each
 * `{label, hint, icon}`, under it. One is picked by a tap, or with the arrow keys and Enter.
 */
export default function SuggestField({
  suggestions,
  isSearching,
  onSearch,
  onPick,
  credit,
  onChange,
  ...field
}) {
  const { t } = useTranslation();
  const listId = useId();
  const closing = useRef(null);
  // Empty while the list is closed.
  const [query, setQuery] = useState('');
  const [searched, setSearched] = useState('');
  const [active, setActive] = useState(NONE);
  const frame = useRef(null);
  const reveal = useReveal();
  const isAwaited = isSearching || (onSearch && searched !== query);
  const current = isAwaited ? stillFitting(suggestions, query) : suggestions;
  const listed = query ? current : [];
  const close = () => setQuery('');
  useTypingPause(query, () => {
    setSearched(query);
    if (query) onSearch?.(query);
  });

  function type(text) {
    onChange(text);
    setQuery(text.trim());
    setActive(NONE);
  }

  function pick(suggestion) {
    close();
    onPick(suggestion);
  }

  function onKeyPress(event) {
    const { key } = event.nativeEvent;
    if (listed.length === 0) return;
    if (ARROWS[key]) setActive(Math.max(NONE, Math.min(listed.length - 1, active + ARROWS[key])));
    else if (key === 'Enter' && listed[active]) pick(listed[active]);
    else if (key === 'Escape') close();
    else return;
    event.preventDefault();
  }

  return (
    <View ref={frame}>
      <TextField
        {...field}
        aria-controls={listed.length > 0 ? listId : undefined}
        aria-activedescendant={listed[active] && listId + active}
        onChange={type}
        onKeyPress={onKeyPress}
        onFocus={() => clearTimeout(closing.current)}
        onBlur={() => (closing.current = setTimeout(close, CLOSE_AFTER_BLUR_MS))}
      />
      {listed.length > 0 && (
        <View
          id={listId}
          role="menu"
          aria-label={t('common.suggestions')}
          onLayout={() => frame.current && reveal(frame.current)}
          onMouseDown={keepFocus}
          style={styles.list}
        >
          {listed.map((suggestion, index) => (
            <Touch
              key={index}
              id={listId + index}
              role="menuitem"
              tabIndex={-1}
              onPress={() => pick(suggestion)}
              style={[styles.suggestion, index === active && styles.active]}
            >
              <Icon name={suggestion.icon} size={20} />
              <Fill>
                <Option option={suggestion} />
              </Fill>
            </Touch>
          ))}
        </View>
      )}
      {listed.length > 0 && credit && (
        <AppText variant="caption" tone="muted">
          {credit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: space.tight, borderRadius: radius.control, backgroundColor: colors.navy },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.medium,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.navy,
  },
  active: { borderColor: colors.amber },
});
