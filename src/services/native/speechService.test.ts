import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { speechService } from './speechService';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-speech');

const speech = jest.mocked(Speech);

async function speakPhrases(...phrases: string[]): Promise<void> {
  phrases.forEach((phrase) => speechService.speak(phrase));
  await jest.advanceTimersByTimeAsync(0);
}

const finishPhrase = (index: number) =>
  speech.speak.mock.calls[index]?.[1]?.onDone?.();

beforeEach(() => {
  jest.resetAllMocks();
  speech.stop.mockResolvedValue();
  jest.mocked(setIsAudioActiveAsync).mockResolvedValue();
});

afterEach(() => jest.restoreAllMocks());

it('speaks in silent mode and in the background, over ducked music', async () => {
  await speakPhrases('Turn left.');
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  expect(speech.speak).toHaveBeenCalledWith(
    'Turn left.',
    expect.objectContaining({ language: 'en' }),
  );
});

it('drops a phrase that a later one has replaced', async () => {
  await speakPhrases('Turn left.', 'Turn right.');
  expect(speech.speak.mock.calls.map(([text]) => text)).toEqual([
    'Turn right.',
  ]);
});

it('drops a phrase that was stopped before it began', async () => {
  speechService.speak('Turn left.');
  speechService.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(speech.speak).not.toHaveBeenCalled();
});

it('releases the audio session when the latest phrase ends, not an earlier one', async () => {
  await speakPhrases('Turn left.');
  await speakPhrases('Turn right.');
  finishPhrase(0);
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(true);
  finishPhrase(1);
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

it('still speaks when the audio session is refused', async () => {
  jest
    .mocked(setAudioModeAsync)
    .mockRejectedValue(new Error('Session is busy'));
  await speakPhrases('Turn left.');
  expect(speech.speak).toHaveBeenCalledTimes(1);
});

it('leaves the audio route alone on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await speakPhrases('Turn left.');
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});
