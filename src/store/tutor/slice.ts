import { createSlice } from '@reduxjs/toolkit';

export const tutorSlice = createSlice({ name: 'tutor', initialState: {}, reducers: {} });
