import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';
import { line } from '../../../locales/formats';
import { charactersOf } from '../../../rules/text';
import AppText from '../../components/AppText';
import Fill from '../../components/Fill';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenTitle from '../../components/ScreenTitle';
import Scroll from '../../components/Scroll';
import { colors } from '../../constants/theme';
import { useCompany, useMember } from '../../services/account.service';
import SettingsGroup from './SettingsGroup';
import SignOutRow from './SignOutRow';

const initialsOf = (name) =>
  name
    .split(/\s+/, 2)
    .map((word) => charactersOf(word)[0])
    .join('')
    .toUpperCase();

export default function Settings() {
  const { t } = useTranslation();
  const { displayName, role } = useMember();
  const company = useCompany();
  return (
    <Screen>
      <ScreenTitle title={t('settings.title')} />
      <Scroll>
        <Row>
          <Avatar.Text
            aria-hidden
            label={initialsOf(displayName)}
            color={colors.amber}
            style={styles.avatar}
            labelStyle={styles.initials}
          />
          <Fill>
            <AppText variant="heading">{displayName}</AppText>
            <AppText variant="small" tone="muted">
              {line(t(`common.role.${role}`), company.name)}
            </AppText>
          </Fill>
        </Row>
        <SettingsGroup>
          <SignOutRow />
        </SettingsGroup>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { backgroundColor: colors.teal },
  initials: { fontSize: 24, fontWeight: '700' },
});
