import { useKeepAwake } from 'expo-keep-awake';
import { Pressable, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import { colors } from '../../constants/theme';
import { useRide } from '../../services/rides.service';

export default function PickupSign({ route, navigation }) {
  const { ride } = useRide(route.params.id);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Pressable role="button" onPress={() => navigation.goBack()} style={styles.sign}>
      <AppText bold centered allowFontScaling={false} style={styles.text}>
        {ride?.signText}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  sign: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
  text: { fontSize: 72, lineHeight: 86 },
});
