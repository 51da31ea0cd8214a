import {
  mapInSteps,
  TECHNIQUES,
  type Steps,
  type Technique,
} from '@monthcast/domain';
import { JSONParser } from '@streamparser/json';
import { z } from 'zod';
import { emptyAccountDoc } from '../../records/access';
import type { AccountDoc } from '../../types/accountDoc';
import type { ImportMemory } from '../../types/importMemory';
import type { SeriesDoc } from '../../types/seriesDoc';
import { Refusal } from '../../utils/refusal';
import { runInSlices, type SliceOptions } from '../../utils/runInSlices';
import type { PickedFile } from '../types';
import { accountFormat, seriesFormat } from './docFormats';
import type { Decoded, UnreadableReason } from './format';
import { importMemoryFormat } from './importMemoryFormat';

// A backup is one JSON value, `{version, data}`, whose version is that of its
// series. It is written and read a series at a time.

export const BACKUP_KIND = 'Monthcast backup';

/** The months of a device that is full take at most 200. */
const LARGEST_MEGABYTES = 500;
const LARGEST_BYTES = LARGEST_MEGABYTES * 2 ** 20;
const HEAD_BYTES = 256;
const READ_BYTES = 512 * 1024;
/** A few milliseconds of parsing on an interpreter. */
const STEP_BYTES = 4096;

const UNREADABLE: Record<UnreadableReason, string> = {
  damaged: 'That backup is damaged or incomplete. Nothing was changed.',
  newerVersion:
    'That backup is from a newer Monthcast. Update the app, then restore it.',
};

export interface Backup {
  newSeriesTechnique: Technique;
  account: AccountDoc;
  imports: readonly ImportMemory[];
  series: readonly SeriesDoc[];
}

/** `prepare` is applied to each series as its turn comes. */
export function* writeBackup(
  { newSeriesTechnique, account, imports, series }: Backup,
  prepare: (doc: SeriesDoc) => SeriesDoc,
  append: (text: string) => void,
): Steps<void> {
  const encoder = new TextEncoder();
  let sizeBytes = 0;
  const write = (text: string) => {
    sizeBytes += encoder.encode(text).length;
    if (sizeBytes > LARGEST_BYTES) {
      throw new Refusal(
        `A backup can hold ${LARGEST_MEGABYTES} MB, and this one would be larger. Export your series as CSV instead.`,
      );
    }
    append(text);
  };
  const ending = ']}}';
  const frame = JSON.stringify({
    version: seriesFormat.version,
    data: {
      kind: BACKUP_KIND,
      newSeriesTechnique,
      account: accountFormat.toData(account),
      imports: imports.map(importMemoryFormat.toData),
      series: [],
    },
  });
  write(frame.slice(0, -ending.length));
  yield* mapInSteps(series, doc =>
    write(
      (doc === series[0] ? '' : ',') +
        JSON.stringify(seriesFormat.toData(prepare(doc))),
    ),
  );
  write(ending);
}

/** Judges by the file's first bytes. */
export const isBackup = async (file: PickedFile): Promise<boolean> =>
  new RegExp(`"kind"\\s*:\\s*"${BACKUP_KIND}"`).test(
    String.fromCharCode(...(await file.read(0, HEAD_BYTES))),
  );

const checkSize = (sizeBytes: number): void => {
  if (sizeBytes > LARGEST_BYTES) {
    throw new Refusal(
      `That file is over ${LARGEST_MEGABYTES} MB, which is too large for a backup.`,
    );
  }
};

const valueOf = <Value>(decoded: Decoded<Value>): Value => {
  if (!decoded.ok) {
    throw new Refusal(UNREADABLE[decoded.reason]);
  }
  return decoded.value;
};

/** Whatever goes wrong in `parse` is the file's fault. */
const orDamaged = <Result>(parse: () => Result): Result => {
  try {
    return parse();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(UNREADABLE.damaged);
  }
};

const createBackupParser = () => {
  let version = 1;
  let technique: unknown;
  let account = emptyAccountDoc(null);
  const imports: ImportMemory[] = [];
  const series = new Map<string, SeriesDoc>();
  const parser = new JSONParser({
    paths: [
      '$.version',
      '$.data.newSeriesTechnique',
      '$.data.account',
      '$.data.imports',
      '$.data.series.*',
    ],
    keepStack: false,
  });
  parser.onValue = ({ key, value }) => {
    if (key === 'version') {
      version = z.int().min(1).parse(value);
      if (version > seriesFormat.version) {
        throw new Refusal(UNREADABLE.newerVersion);
      }
    } else if (key === 'newSeriesTechnique') {
      technique = value;
    } else if (key === 'account') {
      account = valueOf(accountFormat.fromData(value, accountFormat.version));
    } else if (key === 'imports') {
      for (const data of z.array(z.unknown()).parse(value)) {
        imports.push(
          valueOf(
            importMemoryFormat.fromData(data, importMemoryFormat.version),
          ),
        );
      }
    } else {
      const doc = valueOf(seriesFormat.fromData(value, version));
      series.set(doc.series.id, doc);
    }
  };
  return {
    *write(bytes: Uint8Array): Steps<void> {
      for (let at = 0; at < bytes.length; at += STEP_BYTES) {
        yield orDamaged(() =>
          parser.write(bytes.subarray(at, at + STEP_BYTES)),
        );
      }
    },
    end: (): Backup =>
      orDamaged(() => {
        if (!parser.isEnded) {
          parser.end();
        }
        const newSeriesTechnique = z.enum(TECHNIQUES).parse(technique);
        return {
          newSeriesTechnique,
          account,
          imports,
          series: [...series.values()],
        };
      }),
  };
};

/** Rejects with a `Refusal` unless the whole file is a sound backup. */
export const readBackup = async (
  file: PickedFile,
  options: SliceOptions = {},
): Promise<Backup> => {
  checkSize(file.sizeBytes ?? 0);
  if (!(await isBackup(file))) {
    throw new Refusal(
      'That file isn’t a Monthcast backup. Nothing was changed.',
    );
  }
  const parser = createBackupParser();
  for (let offset = 0; ; offset += READ_BYTES) {
    checkSize(offset);
    const bytes = await file.read(offset, READ_BYTES);
    await runInSlices(parser.write(bytes), options);
    if (bytes.length < READ_BYTES) {
      return parser.end();
    }
    options.onProgress?.(offset / (file.sizeBytes ?? Infinity));
  }
};
