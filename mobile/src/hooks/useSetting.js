import { useSelector } from 'react-redux';
import { useAction } from './useAction.js';
import { useServices } from './useRuntime.js';

/** One setting's value, the way to change it, and the error of a change that was not stored. */
export function useSetting(name) {
  const { settings } = useServices();
  const value = useSelector((state) => state.settings[name]);
  const { run: change, error } = useAction((next) => settings.update({ [name]: next }));
  return { value, change, error };
}
