import { useTranslation } from 'react-i18next';
import Choices from '../../components/Choices';

/** A field that is true where a change is also for the rides that follow. */
export default function SeriesScope(field) {
  const { t } = useTranslation();
  const options = [
    { value: false, label: t('series.scope.one') },
    { value: true, label: t('series.scope.following') },
  ];
  return <Choices label={t('series.scope.label')} options={options} {...field} />;
}
