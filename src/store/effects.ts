import {
  addListener,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services';

import type { AppDispatch, RootState } from '.';

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

/** Dispatch this action to register a listener. */
export const addAppListener = addListener.withTypes<
  RootState,
  AppDispatch,
  Services
>();

/** Calls `onChange` after each action that changes the selected value. */
export function watchSelector<Value>(
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void | Promise<void>,
): AppThunk {
  return (dispatch) => {
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectValue(state) !== selectValue(previousState),
        effect: (_action, { getState }) => onChange(selectValue(getState())),
      }),
    );
  };
}
