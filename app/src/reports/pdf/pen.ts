import { memoize, range } from 'es-toolkit';
import type { jsPDF } from 'jspdf';
import { PAINTED_LINE } from '../../services/paintedLine';
import type { Lettering } from '../../services/types';
import { lightTheme } from '../../styles/theme';
import { fonts } from '../../styles/typography';

export interface TextStyle {
  size: number;
  bold?: boolean;
  color?: string;
  /** What it is written on, if that is not white. */
  background?: string;
}

export type Pen = Awaited<ReturnType<typeof createPen>>;

const { ink, white } = lightTheme.colors;

const toHexString = (text: string): string =>
  `<FEFF${range(text.length)
    .map(at => text.charCodeAt(at).toString(16).padStart(4, '0'))
    .join('')}>`;

/**
 * Writes single lines of text. A line that our typeface cannot spell is painted
 * in the system's fonts, which shape every script, and keeps its text for
 * searching, copying and screen readers.
 */
export const createPen = async (pdf: jsPDF, lettering: Lettering) => {
  for (const name of [fonts.regular, fonts.bold]) {
    pdf.addFileToVFS(name, await lettering.readFont(name));
    pdf.addFont(name, name, 'normal', undefined, 'Identity-H');
  }
  const { metadata } = pdf.setFont(fonts.regular).getFont();
  const hasGlyph = memoize(
    (letter: string) => metadata.characterToGlyph(letter.codePointAt(0)) > 0,
  );
  const canSpell = (text: string) =>
    [...text].every(letter => hasGlyph(letter));
  const tidy = (text: string) => text.normalize().replace(/\s/g, ' ');

  const choose = ({ size, bold, color = ink }: TextStyle) =>
    pdf
      .setFont(bold ? fonts.bold : fonts.regular)
      .setFontSize(size)
      .setTextColor(color);

  const widthOf = (written: string, style: TextStyle): number => {
    const text = tidy(written);
    return canSpell(text)
      ? choose(style).getTextWidth(text)
      : style.size * lettering.widthOf(text, style.bold ?? false);
  };

  const paint = (text: string, x: number, y: number, style: TextStyle) => {
    const { size, bold = false, color = ink, background = white } = style;
    const { height, baseline } = PAINTED_LINE;
    const jpeg = lettering.paint(text, { bold, color, background });
    const width = widthOf(text, style);
    pdf.addImage(jpeg, 'JPEG', x, y - baseline * size, width, height * size);
    // jsPDF has no call for marked content, and leaves `write` out of its types.
    const { write } = pdf.internal as unknown as {
      write: (operators: string) => void;
    };
    write(`q /Span <</ActualText ${toHexString(text)}>> BDC`);
    choose(style).text('_', x, y, { renderingMode: 'invisible' });
    write('EMC Q');
  };

  return {
    widthOf,

    /** `y` is the baseline, and `x` the left end or else the right. */
    write: (
      written: string,
      x: number,
      y: number,
      style: TextStyle,
      align: 'left' | 'center' | 'right' = 'left',
    ): void => {
      const text = tidy(written);
      const left =
        align === 'left'
          ? x
          : x - widthOf(text, style) / (align === 'center' ? 2 : 1);
      if (text.trim() === '') {
        return;
      }
      if (canSpell(text)) {
        choose(style).text(text, left, y);
      } else {
        paint(text, left, y, style);
      }
    },

    /** Breaks at spaces, and inside a word only if that is too long for a line. */
    wrap: (text: string, width: number, style: TextStyle): string[] => {
      const fits = (line: string) => widthOf(line.trimEnd(), style) <= width;
      if (fits(text)) {
        return [text];
      }
      const pieces = (text.match(/[^ ]+ */g) ?? []).flatMap(word =>
        fits(word) ? word : (word.match(/\P{M}\p{M}*/gu) ?? []),
      );
      const lines = [''];
      for (const piece of pieces) {
        const last = lines[lines.length - 1];
        if (last === '' || fits(last + piece)) {
          lines[lines.length - 1] += piece;
        } else {
          lines.push(piece);
        }
      }
      return lines.map(line => line.trimEnd());
    },
  };
};
