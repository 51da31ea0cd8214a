/** The sheets of the app's workbook that an import reads, with the CSV's heading for each. */
export const INPUT_SHEETS = {
  Actuals: 'Actual',
  Overrides: 'Override',
  Targets: 'Target',
} as const;

export type WorkbookSheet = 'Outlook' | keyof typeof INPUT_SHEETS;

/** A sheet is known by this in its first cell, so it may be renamed or saved alone. */
export const sheetTitleOf = (sheet: WorkbookSheet): string =>
  `Monthcast: ${sheet}`;
