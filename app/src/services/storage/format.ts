import type { z } from 'zod';

export type UnreadableReason = 'damaged' | 'newerVersion';

export type Decoded<Value> =
  { ok: true; value: Value } | { ok: false; reason: UnreadableReason };

export interface Format<Value> {
  version: number;
  encode(value: Value): string;
  decode(text: string | null): Decoded<Value>;
  /** The `data` alone, for a file that holds many values of one version. */
  toData(value: Value): unknown;
  fromData(data: unknown, version: number): Decoded<Value>;
}

type Data = Record<string, unknown>;

interface FormatOptions<Value> {
  /** Shapes a value for storage. The schema checks it and shapes it back. */
  toData?: (value: Value) => unknown;
  /** The first turns version 1 into version 2, and so on. */
  migrations?: ((data: Data) => Data)[];
}

const parseJson = (text: string | null): Data | null => {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return null;
  }
};

const DAMAGED = { ok: false, reason: 'damaged' } as const;
const NEWER = { ok: false, reason: 'newerVersion' } as const;

/**
 * JSON of the form `{version, data}`. Where the schema is strict, a key that it
 * lacks counts as a newer version's, so adding a key needs no new version.
 */
export const versionedFormat = <Value>(
  schema: z.ZodType<Value>,
  { toData = value => value, migrations = [] }: FormatOptions<Value> = {},
): Format<Value> => {
  const version = migrations.length + 1;

  const fromData: Format<Value>['fromData'] = (data, storedVersion) => {
    if (storedVersion > version) {
      return NEWER;
    }
    const parsed = schema.safeParse(
      migrations
        .slice(storedVersion - 1)
        .reduce((older, migrate) => migrate(older), Object(data)),
    );
    if (parsed.success) {
      return { ok: true, value: parsed.data };
    }
    return parsed.error.issues.every(({ code }) => code === 'unrecognized_keys')
      ? NEWER
      : DAMAGED;
  };

  return {
    version,
    toData,
    fromData,
    encode: value => JSON.stringify({ version, data: toData(value) }),
    decode: text => {
      const stored = parseJson(text);
      return typeof stored?.version === 'number'
        ? fromData(stored.data, stored.version)
        : DAMAGED;
    },
  };
};
