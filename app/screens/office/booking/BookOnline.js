import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Loading from '../../../components/Loading';
import { useOfferQuery } from '../../../services/booking.service';
import { errorText } from '../../../services/language';
import Welcome from '../../auth/Welcome';
import BookingForm from './BookingForm';
import RequestSummary from './RequestSummary';
import useSentRequest from './useSentRequest';

/** A company's public booking page. */
export default function BookOnline({ route: { params } }) {
  const { t } = useTranslation();
  const { data: offer, error, refetch } = useOfferQuery(params.companyId);
  const [request, keepRequest] = useSentRequest(params.companyId);
  const number = request?.number;

  if (!offer && !error) return <Loading />;
  if (!offer) {
    return (
      <Welcome title={t('booking.title')} hint={errorText(error)}>
        <Button kind="outline" label={t('common.tryAgain')} onPress={() => refetch()} />
      </Welcome>
    );
  }

  const { name: company, dispatchPhone: phone } = offer.company;
  return (
    <Welcome
      key={number}
      brand={company}
      title={t(number ? 'booking.received' : 'booking.title')}
      hint={t(number ? 'booking.receivedHint' : 'booking.hint', { number, company })}
    >
      {request ? (
        <>
          <RequestSummary request={request} offer={offer} />
          <Button kind="outline" label={t('booking.another')} onPress={() => keepRequest(null)} />
        </>
      ) : (
        <BookingForm companyId={params.companyId} offer={offer} onBooked={keepRequest} />
      )}
      {phone ? (
        <AppText variant="small" tone="muted" centered selectable>
          {t('messages.contact', { phone })}
        </AppText>
      ) : null}
    </Welcome>
  );
}
