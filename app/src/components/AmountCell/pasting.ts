const hasOneMore = (longer: string, shorter: string): boolean =>
  longer.length === shorter.length + 1 &&
  longer
    .split('')
    .some((_, at) => longer.slice(0, at) + longer.slice(at + 1) === shorter);

/**
 * A phone reports a paste only as the field's new text, so any change that one
 * key cannot have made counts as one. So does a space before the old text, which
 * may be an empty cell above the same figure.
 */
export const isPaste = (before: string, after: string): boolean =>
  after.length > 1 &&
  (after.replace(/^\s/, '') === before ||
    !(hasOneMore(after, before) || hasOneMore(before, after)));

/** A one-line field may show each line break as a space. */
export const mayBeSeveralCells = (text: string): boolean =>
  /[ \t\r\n;]/.test(text.trimEnd());

export const mayBeSeveralFigures = (text: string): boolean =>
  mayBeSeveralCells(text.replace(/^\D+|\D+$/g, ''));
