import {
  historyResponseSchema,
  SECOND_MS,
  statsResponseSchema,
  type ApiErrorBody,
  type HistoryQuery,
  type HistoryResponse,
  type ReportRequest,
  type StatsQuery,
  type StatsResponse,
  type SubscriptionRequest,
} from '@centilitre/domain';
import { create as createAxios, isAxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry from 'axios-retry';

import { RelayError } from './relayError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const SNAPSHOT_TIMEOUT_MS = 60 * SECOND_MS;
const READ_RETRY_COUNT = 2;
const READ_RETRY_DELAY_MS = 300;

/** Every method rejects with a `RelayError` when the request fails. */
export interface RelayClient {
  /** Returns the response text, which the cache stores without encoding it again. */
  fetchSnapshot: (since: string | null) => Promise<string>;
  fetchHistory: (query: HistoryQuery) => Promise<HistoryResponse>;
  fetchStats: (query: StatsQuery) => Promise<StatsResponse>;
  uploadSubscription: (subscription: SubscriptionRequest) => Promise<void>;
  deleteSubscription: (installId: string) => Promise<void>;
  sendReport: (report: ReportRequest) => Promise<void>;
}

function toRelayError(error: unknown): unknown {
  if (!isAxiosError<Partial<ApiErrorBody> | undefined>(error)) return error;
  const { response } = error;
  return new RelayError(
    response?.data?.message ?? error.message,
    response?.status || null,
    response?.data?.code ?? null,
  );
}

export function createRelayClient(relayUrl: string): RelayClient {
  const client = createAxios({ baseURL: relayUrl });
  // Writes are retried by their persistent queues, which keep them in order and count attempts.
  axiosRetry(client, {
    retries: READ_RETRY_COUNT,
    retryDelay: (retryCount) => retryCount * READ_RETRY_DELAY_MS,
    retryCondition: (error) => axiosRetry.isSafeRequestError(error) && error.status !== 429,
  });

  async function sendRequest<Body>(
    request: AxiosRequestConfig,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Body> {
    // iOS applies `timeout` to idle time only, so a slow download also needs a deadline.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      const config = { ...request, timeout: timeoutMs, signal: deadline.signal };
      return (await client.request<Body>(config)).data;
    } catch (error) {
      throw toRelayError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    fetchSnapshot: (since) =>
      sendRequest(
        { url: '/snapshot', params: { since }, responseType: 'text' },
        SNAPSHOT_TIMEOUT_MS,
      ),
    fetchHistory: async (params) =>
      historyResponseSchema.parse(await sendRequest({ url: '/history', params })),
    fetchStats: async (params) =>
      statsResponseSchema.parse(await sendRequest({ url: '/stats', params })),
    uploadSubscription: (data) => sendRequest({ method: 'POST', url: '/subscription', data }),
    deleteSubscription: (installId) =>
      sendRequest({ method: 'DELETE', url: `/subscription/${encodeURIComponent(installId)}` }),
    sendReport: (data) => sendRequest({ method: 'POST', url: '/reports', data }),
  };
}
