import * as z from 'zod/mini';
import type { GoogleAccess } from '@/lib/platform/cloud-types';
import type { PauseCause } from '@/lib/store/sync-slice';
import { parseJson } from '../bytes';
import { SyncPaused } from '../driver';

export interface DriveOptions {
  access: Pick<GoogleAccess, 'token' | 'discard'>;
  baseUrl: string;
  timeoutMs?: number;
}

interface Call {
  method?: 'GET' | 'POST' | 'DELETE';
  headers?: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
}

const errorBody = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

const FORBIDDEN: Record<string, PauseCause> = {
  storageQuotaExceeded: 'full',
  rateLimitExceeded: 'busy',
  userRateLimitExceeded: 'busy',
  dailyLimitExceeded: 'busy',
  insufficientPermissions: 'signedOut',
  accessNotConfigured: 'unconfigured',
};

function causeOfReply(status: number, body: Uint8Array): PauseCause {
  if (status === 401) return 'signedOut';
  if (status === 429 || status >= 500) return 'busy';
  return FORBIDDEN[parseJson(body, errorBody)?.error.errors[0]?.reason ?? ''] ?? 'refused';
}

/** Returns a function that makes one call to Drive and resolves to the body, or to nothing for a 404. */
export function createDriveHttp({ access, baseUrl, timeoutMs = 60_000 }: DriveOptions) {
  /** Shared by calls that overlap, because Google's library takes one request at a time. */
  let token: Promise<string> | undefined;

  async function obtainToken(expired?: string): Promise<string> {
    try {
      if (expired) await access.discard(expired);
      const obtained = await access.token();
      if (obtained === undefined) throw new SyncPaused('signedOut');
      return obtained;
    } catch (error) {
      token = undefined;
      throw error;
    }
  }

  async function send(path: string, { headers, ...call }: Call, bearer: string, signal: AbortSignal) {
    const reply = await fetch(baseUrl + path, {
      ...call,
      headers: { ...headers, Authorization: `Bearer ${bearer}` },
      credentials: 'omit',
      signal,
    });
    return { status: reply.status, body: new Uint8Array(await reply.arrayBuffer()) };
  }

  /** The timeout rejects by itself: on Android, Expo's fetch never settles a body that is cut off. */
  function exchange(path: string, call: Call, bearer: string) {
    const abort = new AbortController();
    return new Promise<{ status: number; body: Uint8Array }>((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new SyncPaused('unreachable'));
        abort.abort();
      }, timeoutMs);
      void send(path, call, bearer, abort.signal)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  async function authorised(path: string, call: Call) {
    const used = (token ??= obtainToken());
    const reply = await exchange(path, call, await used);
    if (reply.status !== 401) return reply;
    const expired = await used;
    if (token === used || !token) token = obtainToken(expired);
    return exchange(path, call, await token);
  }

  return async (path: string, call: Call = {}): Promise<Uint8Array | undefined> => {
    const { status, body } = await authorised(path, call).catch((error: unknown) => {
      throw error instanceof SyncPaused ? error : new SyncPaused('unreachable');
    });
    if (status === 404) return undefined;
    if (status >= 300) throw new SyncPaused(causeOfReply(status, body));
    return body;
  };
}
