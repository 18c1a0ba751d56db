import { createSlice } from '@reduxjs/toolkit';

export const planningSlice = createSlice({
  name: 'planning',
  initialState: {},
  reducers: {},
});
