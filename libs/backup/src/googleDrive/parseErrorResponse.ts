import type { DeviceErrorCode } from '@hearthfile/device';
import { utf8 } from '@scure/base';
import type { AxiosResponse } from 'axios';
import { z } from 'zod';

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

interface ErrorDetails {
  code: DeviceErrorCode;
  reason: string;
  isRetryable: boolean;
}

function parseReason({ config, data }: AxiosResponse): string | undefined {
  try {
    // A failed download has its JSON body in the requested binary type.
    const body: unknown =
      config.responseType === 'arraybuffer' ? JSON.parse(utf8.encode(new Uint8Array(data))) : data;
    return errorBodySchema.parse(body).error.errors[0]?.reason;
  } catch {
    // A gateway responds with HTML.
    return undefined;
  }
}

/** Drive uses status 403 for quotas, rate limits and permissions, so the reason decides. */
export function parseErrorResponse(response: AxiosResponse): ErrorDetails {
  const { status } = response;
  const reason = parseReason(response) ?? 'unknown';

  if (reason === 'storageQuotaExceeded') return { code: 'driveFull', reason, isRetryable: false };
  if (status === 429 || RATE_LIMIT_REASONS.includes(reason)) {
    return { code: 'refused', reason, isRetryable: true };
  }
  if (status >= 500) return { code: 'unavailable', reason, isRetryable: true };
  if (status === 401) return { code: 'unavailable', reason, isRetryable: false };
  return { code: 'refused', reason, isRetryable: false };
}
