import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Fill from '../../../components/Fill';
import Loading from '../../../components/Loading';
import Screen from '../../../components/Screen';
import ScreenTitle from '../../../components/ScreenTitle';
import useIsWide from '../../../components/useIsWide';
import AddMemberDialog from './AddMemberDialog';
import FirstDriverPrompt from './FirstDriverPrompt';
import MemberPanel from './MemberPanel';
import MemberRow from './MemberRow';
import PhoneAccess from './phones/PhoneAccess';
import RosterFilters from './RosterFilters';
import useRoster from './useRoster';

export default function Team({ navigation }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const roster = useRoster();
  const [isAdding, setIsAdding] = useState(false);
  const [openId, setOpenId] = useState(null);
  const besideId = isWide ? openId : null;
  const add = () => setIsAdding(true);
  const open = useCallback(
    (id) => (isWide ? setOpenId(id) : navigation.navigate('TeamMember', { id })),
    [isWide, navigation],
  );

  const controls = (
    <>
      <PhoneAccess />
      <RosterFilters roster={roster} />
    </>
  );
  const nobody = roster.isLoaded ? (
    <EmptyState icon="account-search-outline" title={t('team.noMatch')}>
      <Button kind="outline" label={t('team.showEveryone')} onPress={roster.clear} />
    </EmptyState>
  ) : (
    <Loading error={roster.error} onRetry={roster.refetch} />
  );

  return (
    <Screen fullWidth={isWide}>
      <View style={styles.columns}>
        <Fill>
          <ScreenTitle title={t('common.team')}>
            <Button icon="plus" label={t('team.add')} onPress={add} />
          </ScreenTitle>
          {isWide && controls}
          <FlashList
            data={roster.members}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <MemberRow member={item} isOpen={item.id === besideId} onOpen={open} />
            )}
            ListHeaderComponent={isWide ? null : controls}
            ListEmptyComponent={nobody}
            ListFooterComponent={<FirstDriverPrompt onAdd={add} />}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
          />
        </Fill>
        {besideId && <MemberPanel key={besideId} id={besideId} onClose={() => setOpenId(null)} />}
      </View>
      {isAdding && <AddMemberDialog onAdded={setOpenId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
});
