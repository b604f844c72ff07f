import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter } from './createFormatter';

export function useFormatter() {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatter(language), [language]);
}
