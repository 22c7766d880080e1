import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import useTypingPause from '../../../../components/useTypingPause';
import { matchUrlOf, useCustomerMatchQuery } from '../../../../services/customers.service';

/** The server's `{customer, near}` for the form as it stands. `isCurrent` is false while it catches up. */
export default function useCustomerMatch({ values, stored }) {
  const url = values.customerName.trim() ? matchUrlOf(values, stored) : '';
  const [asked, setAsked] = useState(url);
  useTypingPause(url, setAsked);
  const { data, currentData, isError } = useCustomerMatchQuery(asked || skipToken, {
    refetchOnMountOrArgChange: true,
  });
  return {
    match: asked && !isError ? data : undefined,
    isCurrent: asked === url && Boolean(currentData),
  };
}
