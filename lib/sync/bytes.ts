import type * as z from 'zod/mini';

export const textBytes = (text: string) => new TextEncoder().encode(text);
export const jsonBytes = (value: unknown) => textBytes(JSON.stringify(value));

/** The value, or nothing if the bytes are not JSON of that shape. */
export function parseJson<T>(bytes: Uint8Array, schema: z.ZodMiniType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return undefined;
  }
}
