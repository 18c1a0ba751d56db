import { createSlice } from '@reduxjs/toolkit';

export const placesSlice = createSlice({
  name: 'places',
  initialState: {},
  reducers: {},
});
