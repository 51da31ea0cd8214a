import { z } from 'zod';

export type UnreadableReason = 'damaged' | 'newerVersion';

type Decoded<Value> =
  { ok: true; value: Value } | { ok: false; reason: UnreadableReason };

export interface Format<Value> {
  encode(value: Value): string;
  decode(text: string | null): Decoded<Value>;
}

const envelopeSchema = z.object({
  version: z.int(),
  data: z.unknown().optional(),
});

const parseJson = (text: string | null): unknown => {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
};

/**
 * JSON of the form `{version, data}`. `pack` shapes a value for storage, and
 * the schema checks it and shapes it back.
 */
export const versionedFormat = <Value>(
  version: number,
  schema: z.ZodType<Value>,
  pack: (value: Value) => unknown = value => value,
): Format<Value> => ({
  encode: value => JSON.stringify({ version, data: pack(value) }),
  decode: text => {
    const stored = envelopeSchema.safeParse(parseJson(text)).data;
    if (stored && stored.version > version) {
      return { ok: false, reason: 'newerVersion' };
    }
    const parsed = schema.safeParse(stored?.data);
    return parsed.success
      ? { ok: true, value: parsed.data }
      : { ok: false, reason: 'damaged' };
  },
});
