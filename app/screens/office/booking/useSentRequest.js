import { useState } from 'react';

/** The request that this tab last sent. It outlasts a reload, but not the tab of a shared computer. */
export default function useSentRequest(companyId) {
  const key = `request ${companyId}`;
  const [request, setRequest] = useState(() => JSON.parse(sessionStorage.getItem(key)));
  function keep(sent) {
    setRequest(sent);
    sessionStorage.setItem(key, JSON.stringify(sent));
  }
  return [request, keep];
}
