import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitSign, headroomOf, signPieces } from '../../../../rules/sign';
import SignLine from './SignLine';

const MEASURED_AT = 200;
// A plain space alone would measure as nothing.
const SPACE = '\u00A0';

/** Text as large as fits the frame. Its pieces are laid out unseen first, to measure them. */
export default function FittedText({ text, frame }) {
  const [sizes, setSizes] = useState(new Map());
  const pieces = signPieces(text);
  const samples = [...new Set([SPACE, ...pieces.map((piece) => piece.text)])];
  const headroom = headroomOf(text);

  function record(sample, { width, height }) {
    const size = { width: width / MEASURED_AT, height: height / MEASURED_AT };
    setSizes((known) => new Map(known).set(sample, size));
  }

  const { lines = [], fontSize } = samples.every((sample) => sizes.has(sample))
    ? fitSign(
        {
          pieces: pieces.map((piece) => ({ ...piece, ...sizes.get(piece.text) })),
          spaceWidth: sizes.get(SPACE).width,
          headroom,
        },
        frame,
      )
    : {};

  // A phone wraps and clips a line at its own edges, so those lie well outside its letters.
  const overhang = (headroom + 0.25) * fontSize;
  const room = { width: 2 * frame.width, paddingVertical: overhang, marginVertical: -overhang };
  return (
    <>
      {lines.map((line, index) => (
        <SignLine key={index} fontSize={fontSize} style={room}>
          {line}
        </SignLine>
      ))}
      <View aria-hidden style={styles.ruler}>
        {samples
          .filter((sample) => !sizes.has(sample))
          .map((sample) => (
            <SignLine
              key={sample}
              fontSize={MEASURED_AT}
              onLayout={({ nativeEvent }) => record(sample, nativeEvent.layout)}
            >
              {sample}
            </SignLine>
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', width: 500 * MEASURED_AT, alignItems: 'flex-start', opacity: 0 },
});
