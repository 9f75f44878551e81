import { combineReducers } from '@reduxjs/toolkit';

import { persistenceSlice } from './persistence/persistenceSlice';
import { preferencesSlice } from './preferencesSlice';
import { recordsReducer } from './records/recordsReducer';
import { connectionSlice } from './sync/connectionSlice';
import { pullProgressSlice } from './sync/pullProgressSlice';
import { todaySlice } from './todaySlice';

export const rootReducer = combineReducers({
  records: recordsReducer,
  preferences: preferencesSlice.reducer,
  pullProgress: pullProgressSlice.reducer,
  connection: connectionSlice.reducer,
  persistence: persistenceSlice.reducer,
  today: todaySlice.reducer,
});
