import { useEffect } from 'react';

import { useAccount } from '../services/account';

/** The account, read again on mount: its credits and limits decide whether a submit can succeed. */
export function useCurrentAccount() {
  const query = useAccount();
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  return query;
}
