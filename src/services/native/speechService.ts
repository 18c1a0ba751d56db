import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { SpeechService } from '..';

let latestPhraseId = 0;

/** expo-speech sets no audio category, and iOS's default is silent when locked or switched to silent. */
async function activateAudio(): Promise<void> {
  // On Android the mode does not apply to speech, and setting it switches the speakerphone on.
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
}

/** Returns other apps' audio to full volume, unless a later phrase has taken over. */
function releaseAudio(phraseId: number): void {
  // iOS refuses while audio is still playing. The end of the next phrase releases it then.
  if (phraseId === latestPhraseId)
    setIsAudioActiveAsync(false).catch(() => undefined);
}

async function speakPhrase(text: string, phraseId: number): Promise<void> {
  // Activation fails during a phone call, for example. The phrase may still be audible.
  await Promise.allSettled([Speech.stop(), activateAudio()]);
  if (phraseId !== latestPhraseId) return;
  const releasePhraseAudio = (): void => releaseAudio(phraseId);
  Speech.speak(text, {
    language: i18n.language,
    onDone: releasePhraseAudio,
    onError: releasePhraseAudio,
  });
}

export const speechService: SpeechService = {
  speak(text) {
    latestPhraseId += 1;
    void speakPhrase(text, latestPhraseId);
  },
  stop() {
    latestPhraseId += 1;
    const phraseId = latestPhraseId;
    void Speech.stop().then(() => releaseAudio(phraseId));
  },
};
