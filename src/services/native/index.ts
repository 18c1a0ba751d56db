import { createApiServices } from '@/api/apiServices';
import { parseApiUrl } from '@/api/apiUrl';
import { BleBellLink } from '@/bell/bleBellLink';

import type { Services } from '..';
import { deviceService } from './deviceService';
import { documentService } from './documentService';
import { fileStore } from './fileStore';
import { locationService } from './locationService';
import { NativeMapLine } from './map/NativeMapLine';
import { NativeMapMarker } from './map/NativeMapMarker';
import { NativeMapView } from './map/NativeMapView';
import { networkMonitor } from './networkMonitor';
import { secureTokenStore } from './secureTokenStore';
import { speechService } from './speechService';
import { openSqliteDatabase } from './sqliteDatabase';

export function createNativeServices(): Services {
  return {
    ...createApiServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__)),
    bell: new BleBellLink(),
    database: openSqliteDatabase(),
    device: deviceService,
    documents: documentService,
    files: fileStore,
    location: locationService,
    map: { View: NativeMapView, Line: NativeMapLine, Marker: NativeMapMarker },
    network: networkMonitor,
    speech: speechService,
    tokenStore: secureTokenStore,
  };
}
