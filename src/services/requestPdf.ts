import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../adapters';
import type { Request } from '../domain/api.gen';
import { buildRequestInput, type Draft } from '../domain/draft';
import { useAccount } from './account';
import { unwrap } from './client';
import { ConnectionError } from './errors';
import { useApi, useUserId } from './SessionProvider';

const PREVIEW_FILE_NAME = 'preview.pdf';
const DOCUMENTS = {
  form: { route: '/requests/{id}/pdf', filePrefix: 'demande' },
  followUp: { route: '/requests/{id}/follow-up', filePrefix: 'relance' },
} as const;

export type RequestDocument = keyof typeof DOCUMENTS;

/** Resolves to the URI of a file on the phone, which later opens offline. */
export function useRequestPdf({ id, parcelId }: Request, document: RequestDocument) {
  const api = useApi();
  const userId = useUserId();
  const { documents } = useAdapters();
  const { route, filePrefix } = DOCUMENTS[document];
  // The name does not follow the app's language, since it is also the cache key.
  const fileName = `${filePrefix}-${parcelId}-${id.slice(-8)}.pdf`;

  async function loadFile(signal: AbortSignal): Promise<string> {
    const storedUri = await documents.find(userId, fileName);
    // The form never changes. The letter has the day's date and the user's current address.
    if (storedUri && document === 'form') return storedUri;
    try {
      const buffer = await unwrap(
        api.GET(route, { params: { path: { id } }, parseAs: 'arrayBuffer', signal }),
      );
      return await documents.write(userId, fileName, new Uint8Array(buffer));
    } catch (error) {
      if (storedUri && error instanceof ConnectionError) return storedUri;
      throw error;
    }
  }

  return useQuery({
    queryKey: ['requestPdf', id, document],
    queryFn: ({ signal }) => loadFile(signal),
    staleTime: Infinity,
    // The system may purge the file, so its URI is kept only while a screen uses it.
    gcTime: 0,
  });
}

/** The URI of the filled form, with a watermark. It spends nothing. */
export function usePreviewPdf(draft: Draft) {
  const api = useApi();
  const userId = useUserId();
  const { documents } = useAdapters();
  const { fullName, address, postcode, city } = useAccount().data ?? {};
  const body = buildRequestInput(draft);
  return useQuery({
    queryKey: ['preview', body, fullName, address, postcode, city],
    queryFn: async ({ signal }) => {
      const pdf = await unwrap(
        api.POST('/requests/preview', { body, parseAs: 'arrayBuffer', signal }),
      );
      return documents.write(userId, PREVIEW_FILE_NAME, new Uint8Array(pdf));
    },
    staleTime: Infinity,
    // Every preview overwrites the same file, so an earlier result must not be reused.
    gcTime: 0,
  });
}
