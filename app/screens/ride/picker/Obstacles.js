import { useTranslation } from 'react-i18next';
import { isClash } from '../../../../rules/availability';
import AppText from '../../../components/AppText';
import useObstacleText from './useObstacleText';

const MOST_LISTED = 6;

/** What stands against a choice, and what going ahead would mean. Each obstacle has the ride that it is `to`. */
export default function Obstacles({ obstacles, namesRides }) {
  const { t } = useTranslation();
  const textOf = useObstacleText();
  const unlisted = obstacles.length - MOST_LISTED;
  return (
    <>
      {obstacles.slice(0, MOST_LISTED).map((obstacle, index) => (
        <AppText key={index} variant="small" tone="amber" bold>
          {namesRides && `#${obstacle.to.number}: `}
          {textOf(obstacle, obstacle.to)}
        </AppText>
      ))}
      {unlisted > 0 && (
        <AppText variant="small">{t('planning.picker.more', { count: unlisted })}</AppText>
      )}
      {isClash(obstacles[0]) && (
        <AppText variant="small">
          {t(
            obstacles[0].reason === 'busy' ? 'planning.picker.overlap' : 'planning.picker.flagged',
          )}
        </AppText>
      )}
    </>
  );
}
