import { useTranslation } from 'react-i18next';
import AppText from '../AppText';
import Callout from '../Callout';
import ErrorMessage from '../ErrorMessage';
import StaleNotice from './StaleNotice';

/** Why a form from `useForm` is still open after Save. */
export default function SaveOutcome({ form }) {
  const { t } = useTranslation();
  const { stop, error, lastTry } = form;
  const failure = lastTry && error?.code === 'unreachable' ? null : error;
  return (
    <>
      {stop && <StaleNotice form={form} />}
      {lastTry && !stop && !failure && (
        <Callout urgent={lastTry === 'unknown'} role="alert">
          <AppText variant="small">{t(`saving.lastTry.${lastTry}`)}</AppText>
        </Callout>
      )}
      <ErrorMessage error={failure} />
    </>
  );
}
