import { briefResponseSchema } from '@quiltday/contracts/brief';
import type { BriefFailure } from '@quiltday/core/report/brief/describeBrief';
import type { AxiosInstance } from 'axios';
import type { BriefService } from '../types/briefService';
import { ApiRequestError } from './apiClient';

const BRIEF_TIMEOUT_MS = 20_000;

/** Any other code is reported as `unavailable`. */
const FAILURES_BY_CODE: Partial<Record<ApiRequestError['code'], BriefFailure>> = {
  unreachable: 'unreachable',
  timeout: 'timeout',
  upstreamTimeout: 'timeout',
  notSubscribed: 'notSubscribed',
  briefLimitReached: 'subscriptionLimit',
  briefRefused: 'refused',
  briefInvalid: 'invalidAnswer',
};

export function createHttpBriefService(apiClient: AxiosInstance): BriefService {
  return {
    generateBrief: async (request) => {
      try {
        const response = await apiClient.post<unknown>('/brief', request, { timeout: BRIEF_TIMEOUT_MS });
        const body = briefResponseSchema.safeParse(response.data);
        return body.success
          ? { kind: 'generated', content: body.data }
          : { kind: 'failed', reason: 'invalidAnswer' };
      } catch (error) {
        if (!(error instanceof ApiRequestError)) throw error;
        return { kind: 'failed', reason: FAILURES_BY_CODE[error.code] ?? 'unavailable' };
      }
    },
  };
}
