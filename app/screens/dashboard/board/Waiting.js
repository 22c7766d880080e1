import { useTranslation } from 'react-i18next';
import IconLine from './IconLine';

export default function Waiting({ duration }) {
  const { t } = useTranslation();
  if (!duration) return null;
  return (
    <IconLine
      icon="timer-outline"
      meaning={t('board.waitingTime')}
      tone="amber"
      bold
      text={duration}
    />
  );
}
