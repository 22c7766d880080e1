import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Loading from '../../components/Loading';
import { useLinkQuery, useMember } from '../../services/account.service';
import { errorText } from '../../services/language';
import Welcome from './Welcome';

/**
 * The page of a link that works once. It shows `Form` only after the call at `url` says that it does,
 * and until the form's `onFailure` hears otherwise.
 */
export default function OneTimeLink({ url, title, hint, expiredHint, Form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const token = useRoute().params?.token ?? '';
  // Kept here, since spending the link can end a sign-in, which empties the store.
  const [link, setLink] = useState(null);
  const { data, error, refetch } = useLinkQuery({ url, token }, { skip: link !== null });
  if (data && !link) setLink(data);

  const [hasEnded, setHasEnded] = useState(false);
  function onFailure(failure) {
    setHasEnded(failure.code === 'invalid' && !failure.fields);
    throw failure;
  }

  if (link && !hasEnded) {
    return (
      <Welcome title={title} hint={hint}>
        <Form token={token} onFailure={onFailure} {...link} />
      </Welcome>
    );
  }
  if (hasEnded || error?.code === 'invalid') {
    return (
      <Welcome title={t('errors.linkExpired')} hint={expiredHint}>
        <Button
          label={t(member ? 'auth.choose.openApp' : 'auth.signIn')}
          onPress={() => navigation.popTo(member ? 'Tabs' : 'SignIn')}
        />
      </Welcome>
    );
  }
  return (
    <Welcome title={title} hint={error && errorText(error)}>
      {error ? <Button label={t('common.tryAgain')} onPress={() => refetch()} /> : <Loading />}
    </Welcome>
  );
}
