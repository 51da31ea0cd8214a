import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SwitchRow } from '../../../components/SwitchRow';
import type { Mapping, Skip, TableReading } from '../../../tables';
import { countOf, formatCount } from '../../../utils/formatNumber';
import { toggled } from '../../../utils/toggled';
import { REASON_NAMES } from './wording';

interface LeftOutListProps {
  table: TableReading;
  draft: Mapping;
  onChange: (draft: Mapping) => void;
}

/** Each kind of row that is left out, with examples, and a switch for those that were guessed. */
export const LeftOutList: React.FC<LeftOutListProps> = ({
  table: { leftOut, mapping, outline },
  draft,
  onChange,
}) => {
  const switchFor = (skip: Skip, label: string, caption: string) => (
    <SwitchRow
      label={label}
      caption={caption}
      value={draft.skips.includes(skip)}
      onChange={() =>
        onChange({ ...draft, skips: [...toggled(new Set(draft.skips), skip)] })
      }
    />
  );
  const hasTotals =
    leftOut.some(({ reason }) => reason === 'total') ||
    !mapping.skips.includes('total');
  return (
    <>
      {leftOut.map(({ reason, count, examples }) => (
        <View key={reason}>
          <AppText variant="emphasis">
            {REASON_NAMES[reason]}: {countOf(count, 'row')}
          </AppText>
          {examples.map(({ row, text }, at) => (
            <AppText key={at} variant="caption" tone="muted" numberOfLines={1}>
              Row {formatCount(row)}: {text}
            </AppText>
          ))}
        </View>
      ))}
      {hasTotals &&
        mapping.grain !== 'month' &&
        switchFor(
          'total',
          'Leave out dated totals',
          'Rows such as “Total” whose figure is the sum of others.',
        )}
      {outline.fileCount > 1 &&
        switchFor(
          'copy',
          'Count shared rows once',
          'Where two files overlap, the later one repeats the earlier.',
        )}
    </>
  );
};
