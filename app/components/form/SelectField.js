import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { matchesTerms, termsOf, wordsOf } from '../../../rules/search';
import { colors, radius, size, space } from '../../constants/theme';
import FieldFrame from './FieldFrame';
import Option from './Option';
import PickerValue from './PickerValue';
import TextField from './TextField';

const SEARCH_FROM = 9;
const LIST_MARGIN = 0.1;
const OPENING_MS = 150;

const matches = (query, { label, otherNames = [] }) =>
  [label, ...otherNames].some((name) => matchesTerms(wordsOf(name), termsOf(query)));

const renderOption = (option) => <Option accessible role="menuitem" option={option} />;

/** Enter picks the only match. */
function OptionSearch({ options, onSearch, onPick }) {
  const { t } = useTranslation();
  const input = useRef(null);
  // With `autoFocus`, a dialog underneath takes the focus back, and closing loses it altogether.
  useEffect(() => {
    const timer = setTimeout(() => input.current?.focus(), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);

  function pickOnlyMatch({ nativeEvent: { text } }) {
    const found = options.filter((option) => matches(text, option));
    if (found.length !== 1) return;
    onSearch('');
    onPick(found[0]);
  }
  return (
    <View style={styles.search}>
      <TextField
        ref={input}
        icon="magnify"
        label={t('common.search')}
        onChange={onSearch}
        onSubmitEditing={pickOnlyMatch}
        blurOnSubmit={false}
      />
    </View>
  );
}

/** Mid-screen: on a tablet or desktop the library would squeeze the list in under its field. */
function useListFrame(count) {
  const screen = useWindowDimensions();
  const width = Math.min(size.dialog, screen.width - 2 * space.page);
  const margin = screen.height * LIST_MARGIN;
  // A list that is searched starts high, clear of the keyboard.
  const top =
    count >= SEARCH_FROM ? margin : Math.max(margin, (screen.height - count * size.touch) / 2);
  return { top, left: (screen.width - width) / 2, width, maxHeight: screen.height - top - margin };
}

/** One of `options`, each `{value, label, hint}`. A long list can be searched, by `otherNames` too. */
export default function SelectField({ options, value, onChange, ...frame }) {
  const { t } = useTranslation();
  const dropdown = useRef(null);
  const listFrame = useListFrame(options.length);
  // The dropdown writes an index onto each item.
  const items = useMemo(() => options.map((option) => ({ ...option, option })), [options]);

  function pick(option) {
    onChange(option.value);
    dropdown.current.close();
  }

  return (
    <FieldFrame {...frame}>
      {/* The dropdown's own button can't be given a role, so it only anchors the list. */}
      <View aria-hidden style={styles.anchor}>
        <Dropdown
          ref={dropdown}
          mode="auto"
          dropdownPosition="bottom"
          data={items}
          value={value}
          labelField="label"
          valueField="value"
          accessibilityLabel={frame.label}
          onChange={pick}
          autoScroll={false}
          search={options.length >= SEARCH_FROM}
          searchField="option"
          searchQuery={matches}
          // Without this handler it forgets the search whenever `data` changes.
          onChangeText={() => {}}
          renderInputSearch={(onSearch) => (
            <OptionSearch options={options} onSearch={onSearch} onPick={pick} />
          )}
          renderItem={renderOption}
          flatListProps={{ role: 'menu' }}
          activeColor={colors.teal}
          backgroundColor={colors.backdrop}
          containerStyle={[styles.list, listFrame]}
        />
      </View>
      <PickerValue
        label={frame.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={t('common.choose')}
        onPress={() => dropdown.current.open()}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  anchor: {
    ...StyleSheet.absoluteFill,
    ...Platform.select({ web: { visibility: 'hidden' }, default: { opacity: 0 } }),
  },
  list: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.amber,
    backgroundColor: colors.sheet,
  },
  search: { padding: space.medium },
});
