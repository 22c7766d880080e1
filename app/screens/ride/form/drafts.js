// A form that was half typed when its sign-in ended. It is kept in memory, for that member alone.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { useMember } from '../../../services/account.service';
import { selectMember } from '../../../store/session';

const draftsByMember = new Map();

export function useKeepDraft({ hasChanges, saved, base, values }) {
  const store = useStore();
  const { id } = useMember();
  const { params } = useRoute();
  const keep = useEffectEvent(() => {
    if (hasChanges && !saved && selectMember(store.getState())?.id !== id)
      draftsByMember.set(id, { params, form: { resumed: base, typed: values } });
  });
  useEffect(() => {
    draftsByMember.delete(id);
    return () => keep();
  }, [id]);
}

/** The options for `useForm` that put the draft back. */
export function useDraft() {
  const { id } = useMember();
  return useState(() => draftsByMember.get(id)?.form)[0];
}

export function useReopenDraft() {
  const navigation = useNavigation();
  const { id } = useMember();
  useEffect(() => {
    if (draftsByMember.has(id)) navigation.navigate('Reservation', draftsByMember.get(id).params);
  }, [navigation, id]);
}
