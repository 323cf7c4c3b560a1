import { applyUpdate, type Doc } from 'yjs';

import { SERVER_ORIGIN } from './protocol';
import type { Failure } from './sessionStore';

type LoadResult = { sequence: number } | { failure: Failure };

interface ErrorBody {
  code: string;
  details: { reason: Failure };
}

/** Fills `document` with the server's state, and waits if the file is still being imported. */
export async function loadDocument(document: Doc, stateUrl: string): Promise<LoadResult> {
  try {
    const response = await fetch(stateUrl);
    if (response.ok) {
      applyUpdate(document, new Uint8Array(await response.arrayBuffer()), SERVER_ORIGIN);
      return { sequence: Number(response.headers.get('Document-Sequence')) };
    }
    const error = (await response.json()) as ErrorBody;
    if (error.code === 'import_in_progress') return await loadDocument(document, stateUrl);
    if (error.code === 'document_unsupported') return { failure: error.details.reason };
    return { failure: response.status < 500 ? 'access_lost' : 'unreachable' };
  } catch {
    return { failure: 'unreachable' };
  }
}
