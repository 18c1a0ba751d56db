import { createSlice } from '@reduxjs/toolkit';

export const hazardsSlice = createSlice({
  name: 'hazards',
  initialState: {},
  reducers: {},
});
