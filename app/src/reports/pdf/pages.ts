import type { jsPDF } from 'jspdf';
import type { Pen, TextStyle } from './pen';

// All lengths are points, from a page's top left corner.

export const MARGIN = 44;
const FOOTER_HEIGHT = 20;
export const LINE_HEIGHT = 1.4;

export type Pages = ReturnType<typeof pagesOf>;

/** A document that is filled from the top down. `y` is how far it has got. */
export const pagesOf = (pdf: jsPDF, pen: Pen) => {
  const { pageSize } = pdf.internal;
  const bottom = pageSize.getHeight() - MARGIN - FOOTER_HEIGHT;
  const pages = {
    pdf,
    pen,
    width: pageSize.getWidth() - 2 * MARGIN,
    y: MARGIN,

    /** Starts a page unless this much fits, and tells whether it did. */
    makeRoom: (height: number): boolean => {
      const isFull = pages.y + height > bottom;
      if (isFull) {
        pdf.addPage();
        pages.y = MARGIN;
      }
      return isFull;
    },

    paragraph: (text: string, style: TextStyle, inset = 0): void => {
      for (const line of pen.wrap(text, pages.width - 2 * inset, style)) {
        pages.makeRoom(style.size * LINE_HEIGHT);
        pen.write(line, MARGIN + inset, pages.y + style.size, style);
        pages.y += style.size * LINE_HEIGHT;
      }
    },
  };
  return pages;
};
