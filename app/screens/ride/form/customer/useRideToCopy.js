import { skipToken } from '@reduxjs/toolkit/query';
import { startedFromProfile } from '../../../../../rules/customer/profile';
import { useCompany } from '../../../../services/account.service';
import { useRideCustomerQuery } from '../../../../services/customers.service';

/** A ride with its customer as their profile now stands. Offline, or with none, it stays as it is. */
export default function useRideToCopy(ride) {
  const { country } = useCompany();
  const { currentData, isError } = useRideCustomerQuery(ride?.id ?? skipToken);
  if (!currentData && !isError) return undefined;
  return currentData?.customer ? startedFromProfile(ride, currentData.customer, country) : ride;
}
