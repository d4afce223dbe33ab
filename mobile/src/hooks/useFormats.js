import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormats } from '../i18n/formats.js';

export function useFormats() {
  const { i18n } = useTranslation();
  return useMemo(() => createFormats(i18n.language), [i18n.language]);
}
