import {
  getRide,
  getSpokenPhrases,
  repeatFix,
  rideThrough,
  startTestRide,
} from '../../../test/support/testRide';
import { forgetBell } from '../bell/bellActions';
import { settingsChanged } from '../settings/settingsSlice';
import { markHazard } from './rideActions';
import { toggleVoice } from './rideOutput';

async function startSilentRide() {
  const phone = await startTestRide();
  phone.store.dispatch(settingsChanged({ voicePrompts: false }));
  phone.services.speech.speak.mockClear();
  return phone;
}

describe('the voice', () => {
  it('is silent when voice prompts are off', async () => {
    const phone = await startSilentRide();
    await rideThrough(phone, [0, 500]);
    expect(getSpokenPhrases(phone)).toEqual([]);
  });

  it('says the current instruction when the rider turns it on', async () => {
    const phone = await startSilentRide();
    await rideThrough(phone, [0, 200]);
    phone.store.dispatch(toggleVoice());
    expect(getSpokenPhrases(phone)).toEqual([
      'In 300 metres, turn right onto Canal Path.',
    ]);
  });

  it('uses the rider’s units', async () => {
    const phone = await startTestRide();
    phone.store.dispatch(settingsChanged({ units: 'mi' }));
    await rideThrough(phone, [0, 350]);
    expect(getSpokenPhrases(phone).at(-1)).toBe(
      'In 500 feet, turn right onto Canal Path.',
    );
  });

  it('does not confirm a mark over the prompt for a close turn', async () => {
    const phone = await startTestRide();
    await rideThrough(phone, [0, 455]);
    await phone.store.dispatch(markHazard('button'));
    expect(getSpokenPhrases(phone).at(-1)).toMatch(/^In 50 metres/);
  });
});

describe('bell loss', () => {
  it('speaks even after the rider muted the ride', async () => {
    const phone = await startTestRide();
    phone.store.dispatch(toggleVoice());
    phone.services.bell.setInRange(false);
    expect(getSpokenPhrases(phone).at(-1)).toBe(
      'Bell disconnected. Your phone will guide you. In 500 metres, turn right onto Canal Path.',
    );
  });

  it('stops speaking when the rider mutes it', async () => {
    const phone = await startSilentRide();
    phone.services.bell.setInRange(false);
    phone.store.dispatch(toggleVoice());
    await rideThrough(phone, [0, 500]);
    expect(getSpokenPhrases(phone)).toHaveLength(1);
    expect(phone.services.speech.stop).toHaveBeenCalled();
  });

  it('stops speaking when the bell is back', async () => {
    const phone = await startSilentRide();
    phone.services.bell.setInRange(false);
    phone.services.bell.setInRange(true);
    await rideThrough(phone, [0, 500]);
    expect(getSpokenPhrases(phone)).toHaveLength(1);
  });

  it('gives the reconnected bell its settings, the current prompt and the bearing', async () => {
    const phone = await startTestRide();
    const { bell } = phone.services;
    bell.setInRange(false);
    await rideThrough(phone, [0, 400]);
    bell.frames.length = 0;
    bell.setInRange(true);
    await repeatFix(phone, 6, [0, 400]);

    expect(bell.frames.slice(0, 3)).toMatchObject([
      { type: 'settings' },
      { type: 'turn', maneuver: 'turnRight', stage: 'far', distanceM: 100 },
      { type: 'bearing' },
    ]);
  });

  it('does not show a distant turn on the reconnected bell', async () => {
    const phone = await startTestRide();
    await phone.services.bell.disconnect();
    await repeatFix(phone, 6, [0, 0]);
    expect(phone.services.bell.isConnected).toBe(true);
    expect(phone.services.bell.getFrames('turn')).toEqual([]);
  });

  it('is not a loss when the rider forgets the bell', async () => {
    const phone = await startTestRide();
    await phone.store.dispatch(forgetBell());
    expect(getRide(phone).bellLoss).toBeNull();
  });
});
