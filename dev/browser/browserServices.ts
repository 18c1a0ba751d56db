import { AxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import * as Speech from 'expo-speech';

import { createApiServices } from '@/api/apiServices';
import { showToast } from '@/components/feedback/toast';
import type { Services } from '@/services';
import { openSqliteDatabase } from '@/services/native/sqliteDatabase';

import {
  createFixedGeocodeClient,
  createFixedRoutingClient,
} from '../fixedData/fixedClients';
import type { Simulation } from '../simulation/simulation';
import { browserDocuments, browserFileStore } from './browserFiles';
import { BrowserMapLine } from './map/BrowserMapLine';
import { BrowserMapMarker } from './map/BrowserMapMarker';
import { BrowserMapView } from './map/BrowserMapView';
import { previewOptions } from './previewOptions';

const TOKEN_KEY = 'chimeway.token';

function showSettingsHint(): void {
  showToast({
    icon: 'tune',
    message: 'A phone opens its settings here. Use the control panel.',
  });
}

export function createBrowserServices(simulation: Simulation): Services {
  const { bell, location, network } = simulation;
  const apiServices = createApiServices(previewOptions.apiUrl);
  apiServices.http.interceptors.request.use((config) => {
    if (!network.isConnected)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return config;
  });

  return {
    ...apiServices,
    ...(previewOptions.usesFixedData && {
      routing: createFixedRoutingClient(network),
      geocode: createFixedGeocodeClient(network),
    }),
    bell,
    location,
    network,
    database: openSqliteDatabase(),
    device: {
      createUuid: randomUUID,
      getLocaleUnits: () => 'km',
      playHaptic: () => undefined,
      setKeepAwake: () => undefined,
      restartApp: () => window.location.reload(),
      openAppSettings: showSettingsHint,
      openBluetoothSettings: showSettingsHint,
    },
    documents: browserDocuments,
    files: browserFileStore,
    map: {
      View: BrowserMapView,
      Line: BrowserMapLine,
      Marker: BrowserMapMarker,
    },
    speech: simulation.recordSpeech({
      speak: (text) =>
        void Speech.stop().then(() => Speech.speak(text, { language: 'en' })),
      stop: () => void Speech.stop(),
    }),
    tokenStore: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
  };
}
