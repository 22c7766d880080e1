import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';
import { isOffice, may } from '../../../../rules/access';
import { matchesTerms, phoneWordsOf, termsOf, wordsOf } from '../../../../rules/search';
import { SECOND } from '../../../../rules/time';
import { useCompany } from '../../../services/account.service';
import { useMembersQuery } from '../../../services/team.service';

// Signing in isn't a change to the team, so the feed doesn't carry it.
const REFETCH_MS = 15 * SECOND;

const GROUPS = {
  all: () => true,
  drivers: (member) => may(member, 'drive'),
  office: (member) => member.active && isOffice(member),
  notSignedIn: (member) => member.active && !member.lastSignInAt,
  disabled: (member) => !member.active,
};

const EVERYONE = { query: '', group: 'all' };

const memberWordsOf = weakMapMemoize(({ displayName, email, phone }, country) => [
  ...wordsOf(displayName),
  ...wordsOf(email),
  ...phoneWordsOf(phone, country),
]);

/** The members that the search and the chosen group leave, and how many each group has. */
export default function useRoster() {
  const { country } = useCompany();
  const { data, error, refetch } = useMembersQuery(undefined, {
    pollingInterval: useIsFocused() ? REFETCH_MS : 0,
  });
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  const [filters, setFilters] = useState(EVERYONE);
  const terms = termsOf(filters.query, country);
  const found = (data ?? []).filter(
    (member) => terms.length === 0 || matchesTerms(memberWordsOf(member, country), terms),
  );
  return {
    ...filters,
    members: found.filter(GROUPS[filters.group]),
    groups: Object.entries(GROUPS).map(([name, has]) => ({ name, size: found.filter(has).length })),
    filter: (changes) => setFilters({ ...filters, ...changes }),
    clear: () => setFilters(EVERYONE),
    isLoaded: Boolean(data),
    error,
    refetch,
  };
}
