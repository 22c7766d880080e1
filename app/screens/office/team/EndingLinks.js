import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useLinksMadeByQuery } from '../../../services/team.service';

/** Whose sign-in links stop working when this operator is one no longer. */
export default function EndingLinks({ operator }) {
  const { t } = useTranslation();
  const { data: links, error } = useLinksMadeByQuery(operator.id);
  if (!error && !links?.length) return null;
  const names = links?.map(({ displayName }) => displayName).join(', ');
  return (
    <AppText role="status" variant="small" tone="amber">
      {error ? t('team.link.mayEnd') : t('team.link.ending', { count: links.length, names })}
    </AppText>
  );
}
