import { createSlice } from '@reduxjs/toolkit';

export const rideSlice = createSlice({
  name: 'ride',
  initialState: {},
  reducers: {},
});
