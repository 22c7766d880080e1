import { isAirport } from '../../../rules/places';
import { useLazyPlacesQuery } from '../../services/places.service';
import SuggestField from './SuggestField';

export const BLANK_ADDRESS = { text: '', lat: null, lng: null };

const suggestionOf = (address) => ({
  address,
  label: address.text,
  icon: isAirport(address) ? 'airplane' : 'map-marker-outline',
});

/** An Address. Typing clears its coordinates, which belonged to the text as it was. */
export default function AddressField({ value, onChange, ...field }) {
  const [search, { data: { places = [], credit } = {}, isError, isFetching }] =
    useLazyPlacesQuery();
  return (
    <SuggestField
      kind="name"
      value={value.text}
      onChange={(text) => onChange({ ...BLANK_ADDRESS, text })}
      onSearch={search}
      isSearching={isFetching}
      suggestions={isError ? [] : places.map(suggestionOf)}
      credit={credit}
      onPick={({ address }) => onChange(address)}
      {...field}
    />
  );
}
