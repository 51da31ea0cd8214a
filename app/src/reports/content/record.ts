import { overrideNoteOf } from '../../series/overrides';
import type { Subject } from '../../series/review/outlook';
import { figuresOfSaved, savedRecordOf } from '../../series/review/record';
import {
  wordCoverage,
  wordHelped,
  wordOverrideEffect,
  wordScore,
  wordScored,
} from '../../series/review/wording';
import { briefFormatOf } from '../../utils/formatColumn';
import { formatMonth } from '../../utils/formatDate';
import { joinSentences } from '../../utils/joinSentences';
import type { ReportSection } from '../types';

/** How what was really forecast and planned has done. */
export const recordSectionOf = ({ members, unit }: Subject): ReportSection => {
  const title = 'How earlier forecasts did';
  const record = savedRecordOf(members);
  if (!record) {
    return {
      title,
      paragraphs: [
        'No month has been closed since it was forecast, so there is nothing to score yet.',
      ],
    };
  }
  const { months, overrides } = record;
  const format = briefFormatOf(figuresOfSaved(months));
  return {
    title,
    paragraphs: [
      joinSentences(
        `${wordScore(record, unit)} (${wordScored(record, members)}).`,
        overrides &&
          `${wordHelped(overrides)}. ${wordOverrideEffect(overrides, unit)}.`,
      ),
    ],
    table: {
      headings: ['Month', 'Forecast', 'Plan', 'Actual', ''],
      widths: [1, 1, 1, 1, 2.6],
      figures: [1, 2, 3],
      rows: months.map(saved => [
        formatMonth(saved.month),
        saved.unadjusted === null ? '' : format(saved.unadjusted),
        saved.overridden ? format(saved.final) : '',
        format(saved.actual),
        wordCoverage(saved, members) ??
          (members.length === 1
            ? overrideNoteOf(members[0].doc, saved.month)
            : ''),
      ]),
    },
  };
};
