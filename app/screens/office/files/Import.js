import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../rules/limits';
import AppText from '../../../components/AppText';
import BackBar from '../../../components/BackBar';
import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import Screen from '../../../components/Screen';
import Scroll from '../../../components/Scroll';
import { chooseFile } from '../../../device/files';
import ChosenFile from './ChosenFile';

const KINDS = ['drivers', 'customers', 'rides'];

export default function Import({ route }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(KINDS.find((name) => name === route.params?.kind) ?? 'rides');
  const [file, setFile] = useState(null);
  return (
    <Screen>
      <BackBar title={t('files.import.title')} />
      {file ? (
        <ChosenFile kind={kind} file={file} onAnother={() => setFile(null)} />
      ) : (
        <Scroll>
          <Choices
            label={t('files.import.what')}
            options={KINDS.map((value) => ({ value, label: t(`files.kind.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <AppText>{t(`files.import.about.${kind}`)}</AppText>
          <AppText variant="small" tone="muted">
            {t('files.import.limits', {
              megabytes: LIMITS.importMegabytes,
              rows: LIMITS.importRows,
            })}
          </AppText>
          <Button
            icon="file-upload-outline"
            label={t('files.import.choose')}
            onPress={() => chooseFile('.csv,.tsv,.txt,.xlsx', setFile)}
          />
        </Scroll>
      )}
    </Screen>
  );
}
