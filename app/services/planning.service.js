import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { fleetOf } from '../../rules/fleet';
import { addDays, MINUTE } from '../../rules/time';
import { api } from '../store/api';
import { useCompany } from './account.service';
import { useClient } from './client';
import { useToday } from './clock.service';
import { useMembersQuery } from './team.service';

const DAYS_OF_PAST_TIME_OFF = 31;

const { useCarsQuery, useTimeOffSinceQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    cars: build.query({
      query: () => ({ url: '/cars' }),
      transformResponse: ({ cars }) => cars,
      providesTags: ['team'],
    }),
    timeOffSince: build.query({
      query: (from) => ({ url: '/time-off', params: { from } }),
      transformResponse: ({ timeOff }) => timeOff,
      providesTags: ['team'],
    }),
  }),
});

export { useCarsQuery };

const sharedFleet = lruMemoize((company, members, cars, timeOff, error) => ({
  ...fleetOf({ company, members, cars, timeOff }),
  isLoaded: Boolean(members && cars && timeOff),
  error,
}));

/** The company's `fleetOf`, kept live, and whether all of it `isLoaded` or there is an `error`. */
export function useFleet() {
  const since = addDays(useToday(), -DAYS_OF_PAST_TIME_OFF);
  const lists = [useMembersQuery(), useCarsQuery(), useTimeOffSinceQuery(since)];
  const failed = lists.find(({ error }) => error);
  return sharedFleet(useCompany(), ...lists.map(({ data }) => data), failed?.error);
}

export function usePlanningCalls() {
  const { request, store } = useClient();
  return useMemo(() => {
    function reloadFleet() {
      store.dispatch(api.util.invalidateTags(['team']));
      return Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
    }
    /** Resolves with `{reservations, refused}`, once those rides are in the store. */
    const forEachRide = (name) => (items) =>
      request({
        method: 'POST',
        url: `/${name}`,
        data: { [name]: items },
        timeout: MINUTE,
        returnsRide: true,
      });
    const write = (method, url, data) => request({ method, url, data }).then(reloadFleet);
    return {
      reloadFleet,
      addCar: (car) => write('POST', '/cars', car),
      changeCar: ({ id }, changes) => write('PATCH', `/cars/${id}`, changes),
      saveTimeOff: (timeOff) => write('POST', '/time-off', timeOff),
      removeTimeOff: ({ id }) => write('DELETE', `/time-off/${id}`),
      suggest: (date) => request({ url: '/suggestions', params: { date } }),
      assign: forEachRide('assignments'),
      cancel: forEachRide('cancellations'),
    };
  }, [request, store]);
}
