import { monthToIndex, type Month } from './month';

// Ids that follow from a record's key, so that two devices which make the same
// record give it the same id. Each is a version 8 uuid made by addition.
// Hashing instead (version 5) would cost seconds on a large upload.

// Month indexes span 3,600 numbers, so the kinds cannot meet.
const OVERRIDE_OFFSET = 0x8000;
const TARGET_OFFSET = 0x1000;

const addTo = (hexDigits: string, amount: number): string =>
  ((parseInt(hexDigits, 16) + amount) % 0x10000).toString(16).padStart(4, '0');

const asVersion8 = (id: string): string =>
  `${id.slice(0, 14)}8${id.slice(15, 19)}8${id.slice(20)}`;

const monthIdFrom =
  (offset: number) =>
  (parentId: string, month: Month): string =>
    asVersion8(
      parentId.slice(0, 9) +
        addTo(parentId.slice(9, 13), monthToIndex(month) + offset) +
        parentId.slice(13),
    );

export const observationId = monthIdFrom(0);

export const overrideId = monthIdFrom(OVERRIDE_OFFSET);

/** Of a series' month, or of a group's. */
export const targetId = monthIdFrom(TARGET_OFFSET);

/** An id for two others in this order. The weight of 3 tells the orders apart. */
export const pairId = (firstId: string, secondId: string): string =>
  asVersion8(
    firstId.replace(/[\da-f]{4}/g, (digits, at: number) =>
      addTo(digits, 3 * parseInt(secondId.slice(at, at + 4), 16)),
    ),
  );

// The next two are the same in every series or account. An id need only be
// unique there, and these stay right when a series is copied or gets a new id.

/** Of a series' planning settings, and of an account's settings. */
export const SETTINGS_ID = '00000000-0000-8000-8000-000000000001';

/** Of a month's record in a list. */
export const monthKeyId = (month: Month): string =>
  observationId(SETTINGS_ID, month);
