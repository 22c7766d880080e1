import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { matchesTerms, termsOf, wordsOf } from '../../../rules/search';
import { pickerKeys } from '../../device/listKeys';
import { useHasScreenReader } from '../../device/screenReader';
import Touch from '../Touch';
import FieldFrame from './FieldFrame';
import Option from './Option';
import OptionDialog from './OptionDialog';
import OptionDropdown from './OptionDropdown';
import OptionSearch from './OptionSearch';
import PickerValue from './PickerValue';

const SEARCH_FROM = 9;

const matches = (query, { label, otherNames = [] }) =>
  [label, ...otherNames].some((name) => matchesTerms(wordsOf(name), termsOf(query)));

/** One of `options`, each `{value, label, hint}`. A long list can be searched, by `otherNames` too. */
export default function SelectField({ options, value, onChange, readOnly, ...frame }) {
  const { t } = useTranslation();
  // Null while the list is closed.
  const [query, setQuery] = useState(null);
  const found = useMemo(
    () => (query?.trim() ? options.filter((option) => matches(query, option)) : options),
    [options, query],
  );
  // The dropdown wraps its list in one touchable, inside which VoiceOver can reach nothing.
  const List = useHasScreenReader() ? OptionDialog : OptionDropdown;
  const open = () => readOnly || setQuery('');

  function pick(option) {
    onChange(option.value);
    setQuery(null);
  }

  return (
    <FieldFrame {...frame}>
      <List
        isOpen={query !== null}
        label={frame.label}
        options={found}
        value={value}
        search={
          options.length >= SEARCH_FROM && (
            <OptionSearch
              onChange={setQuery}
              onEnter={() => found.length === 1 && pick(found[0])}
            />
          )
        }
        renderOption={(option) => (
          <Touch role="menuitem" onPress={() => pick(option)} style={styles.option}>
            <Option option={option} />
          </Touch>
        )}
        onOpen={open}
        onPick={pick}
        onClose={() => setQuery(null)}
      />
      <PickerValue
        label={frame.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={t('common.choose')}
        onPress={open}
        {...pickerKeys({ options, value, onChange, onOpen: open })}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { outlineOffset: -2 },
});
