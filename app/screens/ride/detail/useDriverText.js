import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { driverMessageText } from '../../../../locales/driverMessageText';
import { unseenNewsOf } from '../../../../rules/driverMessages';
import useAttempt from '../../../components/useAttempt';
import useIsWide from '../../../components/useIsWide';
import { SERVER_URL } from '../../../constants/config';
import { openMessages } from '../../../device/links';
import { useCompany, useFeaturesQuery } from '../../../services/account.service';
import { useNow } from '../../../services/clock.service';
import { useFormats } from '../../../services/language';
import { useChosenServer } from '../../../services/server.service';

/**
 * `run()` opens the dispatcher's own messages with what the server would text this driver. At a desk,
 * or where that can't be done, it copies the text, which is then `copied`.
 */
export default function useDriverText(ride, memberId, phone) {
  const { t } = useTranslation();
  const formats = useFormats();
  const company = useCompany();
  const isDesk = useIsWide();
  const chosenServer = useChosenServer();
  const address = useFeaturesQuery().data?.publicUrl ?? chosenServer ?? SERVER_URL;
  const [copied, setCopied] = useState(null);

  const news = [unseenNewsOf(ride, memberId, useNow())];
  const linkTo = (path) => new URL(path, address).href;
  const { text } = driverMessageText(news, { company, linkTo }, t, formats);

  async function copy() {
    if (!(await setStringAsync(text))) throw new Error(t('seen.notCopied'));
    setCopied(text);
  }
  const attempt = useAttempt(() =>
    isDesk || !phone ? copy() : openMessages(phone, company.country, text).catch(copy),
  );
  return { ...attempt, copied: copied === text ? text : null };
}
