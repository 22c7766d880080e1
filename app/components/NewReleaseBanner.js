import { useTranslation } from 'react-i18next';
import { useNewRelease } from '../device/releases';
import Banner from './Banner';
import Button from './Button';

/** Offers the reload rather than doing it, since a form may be half filled. */
export default function NewReleaseBanner() {
  const { t } = useTranslation();
  const openNewRelease = useNewRelease();
  if (!openNewRelease) return null;
  return (
    <Banner icon="update" title={t('common.newRelease')}>
      <Button kind="text" label={t('common.reload')} onPress={openNewRelease} />
    </Banner>
  );
}
