import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, ConnectionError } from '../services/errors';

/** Returns a function that turns any failure into a sentence for the user. */
export function useDescribeError() {
  const { t } = useTranslation();
  return useCallback(
    (error: unknown): string => {
      if (error instanceof ApiError) return error.message;
      return t(error instanceof ConnectionError ? 'error.connection' : 'error.unexpected');
    },
    [t],
  );
}
