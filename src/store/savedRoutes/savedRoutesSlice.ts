import { createSlice } from '@reduxjs/toolkit';

export const savedRoutesSlice = createSlice({
  name: 'savedRoutes',
  initialState: {},
  reducers: {},
});
