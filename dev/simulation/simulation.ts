import type { Services, SpeechService } from '@/services';
import type { AppStore } from '@/store';

import { FakeBell } from '../../test/fakes/fakeBell';
import { FakeLocation } from '../../test/fakes/fakeLocation';
import { FakeNetwork } from '../../test/fakes/fakeNetwork';
import { RideSimulator } from './RideSimulator';

/** The simulated parts of a phone, which the control panel and the browser tests operate. */
export class Simulation {
  readonly bell = new FakeBell();
  readonly location = new FakeLocation();
  readonly network = new FakeNetwork();
  readonly rider = new RideSimulator(this.location);
  readonly spokenPhrases: string[] = [];

  /** Records each phrase, and passes it on to `output`. */
  recordSpeech(output: SpeechService): SpeechService {
    return {
      speak: (text) => {
        this.spokenPhrases.push(text);
        output.speak(text);
      },
      stop: output.stop,
    };
  }
}

declare global {
  interface Window {
    chimeway: {
      simulation: Simulation;
      services: Services;
      store: AppStore;
      setFontScale(value: number): void;
    };
  }
}
