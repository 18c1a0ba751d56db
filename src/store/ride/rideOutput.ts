// Sends cues to the bell and the voice, and hands over between them.
import { toBellFrame } from '@/guidance/cueFrames';
import { getCurrentCues } from '@/guidance/currentCues';
import { describeCue, joinSentences } from '@/guidance/phrases';
import { FAR_PROMPT_DISTANCE_M } from '@/guidance/turnPrompts';
import type { Cue } from '@/guidance/types';
import { i18n } from '@/i18n';

import type { RootState } from '..';
import { selectIsOnline } from '../app/appSlice';
import { bellFrameRequested, selectBellDevice } from '../bell/bellSlice';
import type { AppThunk } from '../effects';
import { selectUnits } from '../settings/settingsSlice';
import { rideChanged, selectActiveRide, selectCurrentRide } from './rideSlice';

/** After a bell loss the phone speaks whatever the setting is, until the rider mutes it. */
export function selectIsVoiceOn(state: RootState): boolean {
  const ride = selectCurrentRide(state);
  if (ride?.bellLoss) return !ride.bellLoss.isMuted;
  return ride?.voiceOverride ?? state.settings.voicePrompts;
}

/** Says `phrases` as one utterance, because each utterance interrupts the previous one. */
export const speakPhrases =
  (phrases: string[]): AppThunk =>
  (_dispatch, getState, { speech }) => {
    if (phrases.length > 0 && selectIsVoiceOn(getState()))
      speech.speak(joinSentences(phrases));
  };

function describeCues(state: RootState, cues: Cue[]): string[] {
  const context = {
    units: selectUnits(state),
    isOnline: selectIsOnline(state),
    destinationName: selectCurrentRide(state)?.guidance.destination.name ?? '',
  };
  return cues.flatMap((cue) => describeCue(cue, context));
}

const sendToBell =
  (cues: Cue[]): AppThunk =>
  (dispatch) => {
    for (const frame of cues.map(toBellFrame)) {
      if (frame) dispatch(bellFrameRequested(frame));
    }
  };

export const deliverCues =
  (cues: Cue[]): AppThunk =>
  (dispatch, getState) => {
    dispatch(sendToBell(cues));
    dispatch(speakPhrases(describeCues(getState(), cues)));
  };

export const toggleVoice =
  (): AppThunk =>
  (dispatch, getState, { speech }) => {
    const ride = selectActiveRide(getState());
    if (!ride) return;
    const isOn = !selectIsVoiceOn(getState());
    dispatch(
      rideChanged(
        ride.bellLoss
          ? { bellLoss: { isMuted: !isOn }, voiceOverride: isOn ? null : false }
          : { voiceOverride: isOn },
      ),
    );
    if (!isOn) speech.stop();
    const cues = getCurrentCues(ride.guidance);
    dispatch(speakPhrases(describeCues(getState(), cues)));
  };

/** The bell's turn patterns mean "within 150 m", so it shows a more distant turn no sooner. */
const isShownOnBell = (cue: Cue): boolean =>
  cue.type !== 'turn' || cue.distanceM <= FAR_PROMPT_DISTANCE_M;

export const handleBellConnection =
  (isConnected: boolean): AppThunk =>
  (dispatch, getState) => {
    const ride = selectActiveRide(getState());
    if (!ride) return;
    const cues = getCurrentCues(ride.guidance);
    if (isConnected) {
      dispatch(rideChanged({ bellLoss: null }));
      dispatch(sendToBell(cues.filter(isShownOnBell)));
    } else if (selectBellDevice(getState())) {
      dispatch(rideChanged({ bellLoss: { isMuted: false } }));
      dispatch(
        speakPhrases([
          i18n.t('guidance.bellLost'),
          ...describeCues(getState(), cues),
        ]),
      );
    }
  };
