import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { matchesTerms, termsOf, wordsOf } from '../../../rules/search';
import AppText from '../../components/AppText';
import Option from '../../components/form/Option';
import TextField from '../../components/form/TextField';
import Loading from '../../components/Loading';
import Touch from '../../components/Touch';
import useIsWide from '../../components/useIsWide';
import { colors } from '../../constants/theme';
import NoDriversHint from './NoDriversHint';

/** Drivers to search, in a dialog; `options` is null while they load. Enter picks the only match. */
export default function DriverList({ options, disabled, onChoose }) {
  const { t } = useTranslation();
  const hasKeyboard = useIsWide();
  const [query, setQuery] = useState('');
  const terms = termsOf(query);
  const isMatch = ({ label }) => terms.length === 0 || matchesTerms(wordsOf(label), terms);
  const matches = options?.filter(isMatch) ?? [];
  const noMatch = query ? (
    <AppText variant="small" tone="muted">
      {t('board.picker.noMatch')}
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
        onSubmitEditing={() => query && matches.length === 1 && onChoose(matches[0].value)}
      />
      <FlatList
        data={matches}
        keyExtractor={({ value }) => value}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        style={styles.list}
        renderItem={({ item }) => (
          <Touch disabled={disabled} onPress={() => onChoose(item.value)} style={styles.driver}>
            <Option option={item} />
          </Touch>
        )}
        ListEmptyComponent={options ? noMatch : <Loading />}
        ListFooterComponent={<NoDriversHint />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, height: 350 },
  // Room for a hint, so that a driver who becomes busy doesn't move the names below.
  driver: {
    minHeight: 58,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
});
