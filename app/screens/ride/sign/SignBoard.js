import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space } from '../../../constants/theme';
import { useLandscape } from '../../../device/landscape';
import FittedText from './FittedText';

/** Holds the screen in landscape for as long as it is mounted. */
export default function SignBoard({ text }) {
  const [frame, setFrame] = useState(null);
  const deviceHasTurned = useLandscape();
  const isSideways = !deviceHasTurned && frame?.height > frame?.width;

  return (
    <SafeAreaView style={styles.safeArea}>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {frame && (
          <View style={isSideways && styles.sideways}>
            <FittedText
              text={text}
              frame={isSideways ? { width: frame.height, height: frame.width } : frame}
            />
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1, overflow: 'hidden' },
  frame: { flex: 1, margin: space.medium, alignItems: 'center', justifyContent: 'center' },
  sideways: { transform: [{ rotate: '90deg' }] },
});
