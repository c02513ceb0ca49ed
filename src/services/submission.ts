import { useIsMutating, useMutation, useQueries, useQueryClient } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { REQUEST_TIMEOUT_MS } from '../config/network';
import type { Request, RequestInput } from '../domain/api.gen';
import { buildRequestInput } from '../domain/draft';
import { useDraftStore } from '../stores/drafts';
import { ACCOUNT_QUERY_KEY } from './account';
import { unwrap, type Api } from './client';
import { ApiError } from './errors';
import { storeRequest } from './requestCache';
import { useApi } from './SessionProvider';

const SUBMIT_MUTATION_KEY = ['submitRequest'];
const OUTCOME_POLL_INTERVAL_MS = 3000;

/** The server sends these without looking the request up, so they say nothing of an earlier call. */
const INCONCLUSIVE_CODES = ['unauthorized', 'rate_limited', 'idempotency_conflict'];
/** The only server errors that are raised before the submit's transaction. */
const CONCLUSIVE_SERVER_CODES = ['form_unavailable', 'offices_unavailable', 'provider_unavailable'];

/** True when `error` proves that the server has no request for the draft. */
export function isConclusiveRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status < 500
    ? !INCONCLUSIVE_CODES.includes(error.code)
    : CONCLUSIVE_SERVER_CODES.includes(error.code);
}

function useDraftOutcome() {
  const queryClient = useQueryClient();
  const { completeDraft, setOutcomeUnknown } = useDraftStore.getState();
  return {
    recordAcceptance(request: Request) {
      storeRequest(queryClient, request);
      completeDraft(request.id);
    },
    recordRefusal(draftId: string) {
      setOutcomeUnknown(draftId, false);
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    },
  };
}

/** The draft is locked before the call, so it is still locked if the app is killed during it. */
export function useSubmitDraft(draftId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { recordAcceptance, recordRefusal } = useDraftOutcome();
  const mutationKey = [...SUBMIT_MUTATION_KEY, draftId];
  const { mutate, error, reset } = useMutation({
    mutationKey,
    mutationFn: (body: RequestInput) => {
      useDraftStore.getState().setOutcomeUnknown(draftId, true);
      return unwrap(api.POST('/requests', { body }));
    },
    onSuccess: recordAcceptance,
    onError: (cause) => {
      if (isConclusiveRefusal(cause)) recordRefusal(draftId);
    },
  });
  // Also true for a call that began before the wizard was closed and opened again.
  const isSending = useIsMutating({ mutationKey }) > 0;

  function submitDraft() {
    const draft = useDraftStore.getState().findDraft(draftId);
    if (draft && queryClient.isMutating({ mutationKey }) === 0) mutate(buildRequestInput(draft));
  }

  return { submitDraft, isSending, error, clearError: reset };
}

/** The server abandons a call before `REQUEST_TIMEOUT_MS`. Until then, it may still commit. */
function hasSubmitExpired(draftId: string, now: number): boolean {
  const draft = useDraftStore.getState().findDraft(draftId);
  // The absolute value covers a phone clock that was set back.
  return !!draft && Math.abs(now - Date.parse(draft.updatedAt)) >= REQUEST_TIMEOUT_MS;
}

/** Resolves to the draft's request, or to null when there is none. Rejects while it is unknown. */
async function fetchOutcome(api: Api, id: string, signal: AbortSignal): Promise<Request | null> {
  const startedAt = Date.now();
  try {
    return await unwrap(api.GET('/requests/{id}', { params: { path: { id } }, signal }));
  } catch (error) {
    const isAbsent = error instanceof ApiError && error.code === 'not_found';
    if (isAbsent && hasSubmitExpired(id, startedAt)) return null;
    throw error;
  }
}

/** Polls the server for each submit whose outcome is unknown, then completes or unlocks its draft. */
export function useSubmitRecovery() {
  const api = useApi();
  const { recordAcceptance, recordRefusal } = useDraftOutcome();
  const lockedDraftIds = useDraftStore(
    useShallow(({ drafts }) =>
      drafts.filter((draft) => draft.isOutcomeUnknown).map(({ id }) => id),
    ),
  );
  const isSubmitting = useIsMutating({ mutationKey: SUBMIT_MUTATION_KEY }) > 0;

  async function resolveOutcome(id: string, signal: AbortSignal) {
    const request = await fetchOutcome(api, id, signal);
    if (request) recordAcceptance(request);
    else recordRefusal(id);
    return request;
  }

  useQueries({
    queries: lockedDraftIds.map((id) => ({
      queryKey: ['submitOutcome', id],
      queryFn: ({ signal }: { signal: AbortSignal }) => resolveOutcome(id, signal),
      enabled: !isSubmitting,
      // Offline, the polling pauses until the network returns.
      networkMode: 'online' as const,
      refetchInterval: OUTCOME_POLL_INTERVAL_MS,
      retry: false,
      staleTime: 0,
      gcTime: 0,
    })),
  });
}
