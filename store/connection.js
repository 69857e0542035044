import {createSlice} from '@reduxjs/toolkit';

const connection = createSlice({
  name: 'connection',
  initialState: {status: 'connecting'},
  reducers: {
    statusChanged: (state, {payload: status}) => ({status}),
  },
  selectors: {
    // A first attempt counts as online, so that no banner flashes at launch.
    selectOnline: state => state.status !== 'offline',
  },
});

export const {statusChanged} = connection.actions;
export const {selectOnline} = connection.selectors;

export default connection.reducer;
