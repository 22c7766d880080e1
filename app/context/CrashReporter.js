import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { SENTRY_DSN } from '../constants/config';
import { useFeaturesQuery } from '../services/account.service';
import { startCrashReports, tagCrashReports } from '../device/crashes';
import { selectSession } from '../store/session';

/** Turns crash reports on where there is a DSN, and tags them with whoever is signed in. */
export default function CrashReporter() {
  const isWeb = Platform.OS === 'web';
  // Finding nobody signed in empties the store, and would lose an earlier answer.
  const { isRestoring, member } = useSelector(selectSession);
  // The web app is installed ready-built, so it can't carry a firm's DSN.
  const { data: features } = useFeaturesQuery(undefined, { skip: !isWeb || isRestoring });
  const dsn = isWeb ? features?.sentryDsn : SENTRY_DSN;
  const { id: memberId = 'none', role = 'none' } = member ?? {};

  useEffect(() => tagCrashReports({ memberId, role }), [memberId, role]);
  useEffect(() => {
    if (dsn) startCrashReports(dsn);
  }, [dsn]);
  return null;
}
