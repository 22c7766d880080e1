const CHIME = { hertz: 880, seconds: 0.6, volume: 0.2 };

let audio;

// Safari starts sound only during a touch, and stops it again for a call or the lock screen.
function allowSound() {
  audio ??= window.AudioContext && new AudioContext();
  if (audio?.state !== 'running') audio?.resume().catch(() => {});
}

for (const event of ['touchend', 'click', 'keydown'])
  window.addEventListener(event, allowSound, { capture: true });

/** Silent until the page has been touched, as every browser insists. */
export function chime() {
  if (!audio) return;
  allowSound();
  navigator.vibrate?.(400);
  const [start, end] = [audio.currentTime, audio.currentTime + CHIME.seconds];
  const tone = new OscillatorNode(audio, { frequency: CHIME.hertz });
  const fade = new GainNode(audio);
  fade.gain.setValueAtTime(CHIME.volume, start).linearRampToValueAtTime(0, end);
  tone.connect(fade).connect(audio.destination);
  tone.start();
  tone.stop(end);
}
