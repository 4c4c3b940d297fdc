import type { z } from 'zod';

/** The payload limit of both APNs and FCM. */
export const MAX_PAYLOAD_BYTES = 4096;

export function createErrorResponse(status: number, body: object, retryAfterSeconds?: number) {
  const headers = new Headers();
  if (retryAfterSeconds !== undefined) headers.set('retry-after', String(retryAfterSeconds));
  return Response.json(body, { status, headers });
}

export function readBearerToken(request: Request): string | undefined {
  return request.headers.get('authorization')?.match(/^bearer (.+)$/i)?.[1];
}

/** Returns undefined if `text` is not JSON or does not match `schema`. */
export function parseJson<Output>(text: string, schema: z.ZodType<Output>): Output | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
