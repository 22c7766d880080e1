import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Choices from '../../../components/Choices';
import TextField from '../../../components/form/TextField';
import { space } from '../../../constants/theme';

export default function RosterFilters({ roster }) {
  const { t } = useTranslation();
  const options = roster.groups
    .filter(({ name, size }) => size > 0 || name === roster.group)
    .map(({ name, size }) => ({ value: name, label: `${t(`team.group.${name}`)} ${size}` }));
  if (!roster.isLoaded) return null;
  return (
    <View style={styles.filters}>
      <TextField
        label={t('team.search')}
        icon="magnify"
        value={roster.query}
        onChange={(query) => roster.filter({ query })}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Choices
          label={t('team.show')}
          wrap={false}
          options={options}
          value={roster.group}
          onChange={(group) => roster.filter({ group })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.medium, marginHorizontal: space.page, marginBottom: space.medium },
});
