import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { matchesTerms, termsOf, wordsOf } from '../../../rules/search';
import AppText from '../../components/AppText';
import Option from '../../components/form/Option';
import TextField from '../../components/form/TextField';
import Loading from '../../components/Loading';
import Touch from '../../components/Touch';
import useIsWide from '../../components/useIsWide';
import { colors, space, type } from '../../constants/theme';
import NoDriversHint from './NoDriversHint';

/**
 * Drivers to search, in a dialog; `options` is null while they load. Enter picks the only match.
 * No name ever moves: each row has room for `hintLines`, and a `notice` takes its room from the list's end.
 */
export default function DriverList({ options, hintLines = 1, disabled, notice, onChoose }) {
  const { t } = useTranslation();
  const hasKeyboard = useIsWide();
  const [query, setQuery] = useState('');
  const terms = termsOf(query);
  const isMatch = ({ label }) => terms.length === 0 || matchesTerms(wordsOf(label), terms);
  const matches = options?.filter(isMatch) ?? [];
  const minHeight = 40 + hintLines * type.small.lineHeight;
  const noMatch = query ? (
    <AppText variant="small" tone="muted">
      {t('planning.picker.noMatch')}
    </AppText>
  ) : null;

  return (
    <>
      <TextField
        label={t('detail.searchDrivers')}
        icon="magnify"
        kind="name"
        autoFocus={hasKeyboard}
        value={query}
        onChange={setQuery}
        onSubmitEditing={() =>
          query && !disabled && matches.length === 1 && onChoose(matches[0].value)
        }
      />
      <View style={styles.list}>
        <FlatList
          data={matches}
          keyExtractor={({ value }) => value}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          renderItem={({ item }) => (
            <Touch
              disabled={disabled}
              onPress={() => onChoose(item.value)}
              style={[styles.driver, { minHeight }]}
            >
              <Option option={item} hintLines={hintLines} />
            </Touch>
          )}
          ListEmptyComponent={options ? noMatch : <Loading />}
          ListFooterComponent={<NoDriversHint />}
        />
        {notice}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, height: 400, gap: space.small },
  driver: {
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
});
