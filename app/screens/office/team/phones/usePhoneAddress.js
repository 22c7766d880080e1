import { reachOf } from '../../../../../rules/reach';
import { SERVER_URL } from '../../../../constants/config';
import { useFeaturesQuery } from '../../../../services/account.service';

/**
 * What to hand to a member's phone: the server's public address, else the one in this browser.
 * `reach` is undefined until the server has said whether it has one.
 */
export default function usePhoneAddress() {
  const { data: features } = useFeaturesQuery();
  const address = new URL(features?.publicUrl ?? SERVER_URL);
  return { reach: features && reachOf(address), linkTo: (path) => new URL(path, address).href };
}
