import { account } from './account';
import { bell } from './bell';
import { common } from './common';
import { gpx } from './gpx';
import { guidance } from './guidance';
import { hazards } from './hazards';
import { navigation } from './navigation';
import { offline } from './offline';
import { onboarding } from './onboarding';
import { places } from './places';
import { planning } from './planning';
import { settings } from './settings';
import { summary } from './summary';

export const en = {
  account,
  bell,
  common,
  gpx,
  guidance,
  hazards,
  navigation,
  offline,
  onboarding,
  places,
  planning,
  settings,
  summary,
};
