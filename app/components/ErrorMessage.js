import { errorText } from '../services/language';
import AppText from './AppText';
import Callout from './Callout';

/** Why a request failed; nothing if none did. */
export default function ErrorMessage({ error }) {
  if (!error) return null;
  return (
    <Callout urgent role="alert">
      <AppText variant="small">{errorText(error)}</AppText>
    </Callout>
  );
}
