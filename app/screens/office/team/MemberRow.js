import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { line } from '../../../../locales/formats';
import AlertReach from '../../../components/AlertReach';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Initials from '../../../components/Initials';
import Row from '../../../components/Row';
import { colors } from '../../../constants/theme';
import { useFormats } from '../../../services/language';
import useMemberText from './useMemberText';

export default memo(function MemberRow({ member, isOpen, onOpen }) {
  const formats = useFormats();
  const { role, standing, tone } = useMemberText(member);
  return (
    <Card onPress={() => onOpen(member.id)} style={isOpen && styles.open}>
      <Row>
        <Initials name={member.displayName} size={40} tone={member.active ? 'amber' : 'muted'} />
        <Row wrap style={styles.details}>
          <Fill least={240}>
            <AppText bold numberOfLines={2}>
              {member.displayName}
            </AppText>
            <AppText variant="small" tone="muted" numberOfLines={1}>
              {line(formats.phone(member.phone), member.email)}
            </AppText>
          </Fill>
          <Fill least={240}>
            <AppText variant="small">{role}</AppText>
            <AppText variant="small" tone={tone}>
              {standing}
            </AppText>
            <AlertReach memberId={member.id} />
          </Fill>
        </Row>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  open: { backgroundColor: colors.teal, borderColor: colors.amber },
  details: { flex: 1, rowGap: 0 },
});
