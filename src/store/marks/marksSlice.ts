import { createSlice } from '@reduxjs/toolkit';

export const marksSlice = createSlice({
  name: 'marks',
  initialState: {},
  reducers: {},
});
