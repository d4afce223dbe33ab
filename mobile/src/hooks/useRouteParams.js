import { useLocalSearchParams } from 'expo-router';
import { unpackParams } from '../config/routes.js';

/** The parameters that this screen was opened with, as texts. */
export const useRouteParams = () => unpackParams(useLocalSearchParams());
