// Writes the names of months and weekdays from the CLDR data in Node's ICU.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listMonthNames, listWeekdayNames, LOCALES } from './lists';

const OUTPUT = join(
  __dirname,
  '../../../app/src/tables/cells/monthNames.generated.json',
);

if (Intl.DateTimeFormat.supportedLocalesOf(LOCALES).length < LOCALES.length) {
  throw new Error('This Node lacks some locales. Use a build with full ICU.');
}

const names = {
  about: `Written by \`npm run month-names\` from Unicode CLDR ${process.versions.cldr}. Copyright © Unicode, Inc., under the Unicode License v3: https://www.unicode.org/license.txt`,
  months: listMonthNames(LOCALES).map(list => list.join('|')),
  weekdays: listWeekdayNames(LOCALES).join('|'),
};
writeFileSync(OUTPUT, `${JSON.stringify(names, null, 2)}\n`);
