import type { FakeBell } from '../../test/fakes/fakeBell';
import { getBellPattern } from '../simulation/bellPatterns';

const CHIME_INTERVAL_S = 0.18;
const CHIME_DECAY_S = 0.5;
const GAIN_PER_VOLUME_STEP = 0.06;

/** Plays the sound of each frame that `bell` receives, until the returned function is called. */
export function playBellSounds(bell: FakeBell): () => void {
  let audio: AudioContext | undefined;
  return bell.frameEvents.subscribe((frame) => {
    const volume = bell.getFrames('settings').at(-1)?.volume ?? 0;
    if (volume === 0) return;
    getBellPattern(frame)?.tonesHz.forEach((frequency, index) => {
      audio ??= new AudioContext();
      const startS = audio.currentTime + index * CHIME_INTERVAL_S;
      const oscillator = new OscillatorNode(audio, { frequency });
      const envelope = new GainNode(audio);
      envelope.gain
        .setValueAtTime(volume * GAIN_PER_VOLUME_STEP, startS)
        .exponentialRampToValueAtTime(0.001, startS + CHIME_DECAY_S);
      oscillator.connect(envelope).connect(audio.destination);
      oscillator.start(startS);
      oscillator.stop(startS + CHIME_DECAY_S);
    });
  });
}
