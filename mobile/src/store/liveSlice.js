import { createSlice } from '@reduxjs/toolkit';

/** A slice of live state whose fields a service sets and screens select. */
export function createLiveSlice(name, initialState) {
  return createSlice({
    name,
    initialState,
    reducers: {
      changed: (state, { payload }) => Object.assign(state, payload),
      reset: () => initialState,
    },
  });
}

/** What a service is handed in place of the Redux store: one slice to read, set and watch. */
export function handleOn(store, slice) {
  const get = () => store.getState()[slice.name];
  return {
    get,
    set: (changes) => store.dispatch(slice.actions.changed(changes)),
    reset: () => store.dispatch(slice.actions.reset()),

    /** Calls `listener(current, previous)` on each change. Returns the function that stops it. */
    subscribe(listener) {
      let current = get();
      return store.subscribe(() => {
        const previous = current;
        current = get();
        if (current !== previous) listener(current, previous);
      });
    },
  };
}
