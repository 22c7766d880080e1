import { useState } from 'react';
import { useRideCalls } from '../../../services/rides.service';

/**
 * The office's calls on a ride as it was when a dialog opened. Sent with the live version, they
 * would overwrite a change that the dialog hid. After the refusal, a second try goes through.
 */
export default function useRideAsOpened(ride) {
  const calls = useRideCalls();
  const [opened, setOpened] = useState(ride);

  async function reloadIfStale(error) {
    if (error.code === 'stale_version') setOpened(await calls.reload(opened));
    throw error;
  }
  return {
    edit: (changes) => calls.edit(opened, changes).catch(reloadIfStale),
    setStatus: (status, at) => calls.setStatus(opened, status, at).catch(reloadIfStale),
  };
}
