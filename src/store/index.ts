import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';

import type { Services } from '@/services';

import { appSlice } from './app/appSlice';
import { baseApi } from './baseApi';
import { bellSlice } from './bell/bellSlice';
import { hazardsSlice } from './hazards/hazardsSlice';
import { locationSlice } from './location/locationSlice';
import { marksSlice } from './marks/marksSlice';
import { placesSlice } from './places/placesSlice';
import { planningSlice } from './planning/planningSlice';
import { rideSlice } from './ride/rideSlice';
import { savedRoutesSlice } from './savedRoutes/savedRoutesSlice';
import { sessionSlice } from './session/sessionSlice';
import { settingsSlice } from './settings/settingsSlice';

const rootReducer = combineReducers({
  app: appSlice.reducer,
  bell: bellSlice.reducer,
  hazards: hazardsSlice.reducer,
  location: locationSlice.reducer,
  marks: marksSlice.reducer,
  places: placesSlice.reducer,
  planning: planningSlice.reducer,
  ride: rideSlice.reducer,
  savedRoutes: savedRoutesSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  [baseApi.reducerPath]: baseApi.reducer,
});

export function createAppStore(services: Services) {
  const listeners = createListenerMiddleware({ extra: services });
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both development checks traverse every route's geometry on every fix.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
