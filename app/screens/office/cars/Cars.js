import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { line } from '../../../../locales/formats';
import { matchesTerms, termsOf, wordsOf } from '../../../../rules/search';
import AppText from '../../../components/AppText';
import BackBar from '../../../components/BackBar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Footer from '../../../components/Footer';
import TextField from '../../../components/form/TextField';
import Loading from '../../../components/Loading';
import Screen from '../../../components/Screen';
import { useCarsQuery } from '../../../services/planning.service';
import { useDrivers } from '../../../services/team.service';
import Inset from '../Inset';
import CarDialog from './CarDialog';

const SEARCH_FROM = 10;

function CarRow({ car, onPress }) {
  const { t } = useTranslation();
  const names = (useDrivers() ?? [])
    .filter(({ carId }) => carId === car.id)
    .map(({ displayName }) => displayName)
    .join(', ');
  const use = names ? t('planning.cars.usualOf', { names }) : t('planning.cars.spare');
  return (
    <Card onPress={onPress}>
      <AppText bold tone={car.active ? 'text' : 'muted'}>
        {car.name}
      </AppText>
      <AppText variant="small">
        {line(car.vehicleType, t('planning.picker.seats', { count: car.seats }), car.plate)}
      </AppText>
      <AppText variant="small" tone="muted">
        {car.active ? use : t('planning.cars.retired')}
      </AppText>
    </Card>
  );
}

export default function Cars() {
  const { t } = useTranslation();
  const { data: cars, error, refetch } = useCarsQuery();
  const [query, setQuery] = useState('');
  const [open, setOpen] = useState(null);
  const listed = (cars ?? [])
    .filter((car) =>
      matchesTerms(wordsOf(line(car.name, car.plate, car.vehicleType)), termsOf(query)),
    )
    .sort((a, b) => b.active - a.active);
  const none = query ? (
    <EmptyState icon="magnify" title={t('planning.cars.noMatch')} />
  ) : (
    <EmptyState
      icon="car-outline"
      title={t('planning.cars.none')}
      hint={t('planning.cars.noneHint')}
    />
  );

  return (
    <Screen>
      <BackBar title={t('planning.cars.title')} />
      {cars?.length >= SEARCH_FROM && (
        <Inset>
          <TextField label={t('common.search')} icon="magnify" value={query} onChange={setQuery} />
        </Inset>
      )}
      <FlashList
        data={listed}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CarRow car={item} onPress={() => setOpen({ car: item })} />}
        ListEmptyComponent={cars ? none : <Loading error={error} onRetry={refetch} />}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <Footer>
        <Button icon="plus" label={t('planning.cars.add')} onPress={() => setOpen({})} />
      </Footer>
      {open && <CarDialog car={open.car} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
