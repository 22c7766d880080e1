import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import BackBar from '../../components/BackBar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import Fill from '../../components/Fill';
import Footer from '../../components/Footer';
import IconButton from '../../components/IconButton';
import Loading from '../../components/Loading';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useNow, useToday } from '../../services/clock.service';
import { unlessMissing } from '../../services/latest';
import { useFleet, usePlanningCalls } from '../../services/planning.service';
import { useMembersQuery } from '../../services/team.service';
import usePeriodText from '../ride/picker/usePeriodText';
import TimeOffDialog from './TimeOffDialog';

/** What has not ended yet, in order, each with the `name` of its driver or car. */
function useTimeOffAhead(fleet) {
  const now = useNow();
  const { data: members = [] } = useMembersQuery();
  return [...members, ...fleet.cars.values()]
    .flatMap(({ id, displayName, name = displayName }) =>
      (fleet.timeOff.get(id) ?? []).map((timeOff) => ({ ...timeOff, name })),
    )
    .filter(({ end }) => end > now)
    .sort((a, b) => a.start - b.start);
}

export default function TimeOff() {
  const { t } = useTranslation();
  const today = useToday();
  const fleet = useFleet();
  const periodText = usePeriodText();
  const { removeTimeOff, reloadFleet } = usePlanningCalls();
  const [{ isAdding, edited, removed }, setOpen] = useState({});
  const close = () => setOpen({});

  const renderItem = ({ item }) => (
    <Card>
      <Row>
        <Fill>
          <AppText bold>{item.name}</AppText>
          <AppText variant="small">{periodText(item)}</AppText>
          {item.note ? (
            <AppText variant="small" tone="muted">
              {item.note}
            </AppText>
          ) : null}
        </Fill>
        <IconButton
          icon="pencil-outline"
          label={`${t('planning.timeOff.edit')}: ${item.name}`}
          onPress={() => setOpen({ edited: item })}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('planning.timeOff.remove', { name: item.name })}
          onPress={() => setOpen({ removed: item })}
        />
      </Row>
    </Card>
  );
  const none = fleet.isLoaded ? (
    <EmptyState
      icon="calendar-remove-outline"
      title={t('planning.timeOff.none')}
      hint={t('planning.timeOff.noneHint')}
    />
  ) : (
    <Loading error={fleet.error} onRetry={reloadFleet} />
  );

  return (
    <Screen>
      <BackBar title={t('planning.timeOff.title')} />
      <FlashList
        data={useTimeOffAhead(fleet)}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ListEmptyComponent={none}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <Footer>
        <Button
          icon="plus"
          label={t('planning.timeOff.add')}
          onPress={() => setOpen({ isAdding: true })}
        />
      </Footer>
      {(isAdding || edited) && <TimeOffDialog timeOff={edited} day={today} onClose={close} />}
      {removed && (
        <ConfirmDialog
          title={t('planning.timeOff.removeTitle')}
          message={`${removed.name}: ${periodText(removed)}`}
          confirmLabel={t('planning.timeOff.confirmRemove')}
          onConfirm={() => removeTimeOff(removed).catch(unlessMissing)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
