import { compact } from 'es-toolkit';
import React, { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { FigureTable } from '../../components/FigureTable/FigureTable';
import type { FigureRow } from '../../components/FigureTable/FigureTableRow';
import { wordOverride } from '../../series/overrides';
import {
  savedRecordOf,
  type SavedMonth,
  type WeightedDoc,
} from '../../series/review/record';
import {
  wordHelped,
  wordOverrideEffect,
  wordScore,
} from '../../series/review/wording';
import { briefFormatOf } from '../../utils/formatColumn';
import { formatMonth } from '../../utils/formatDate';
import { countOf, formatCount } from '../../utils/formatNumber';

interface SavedRecordCardsProps {
  members: readonly WeightedDoc[];
  unit: string;
}

/** What was really forecast and planned, against what came. */
export const SavedRecordCards: React.FC<SavedRecordCardsProps> = ({
  members,
  unit,
}) => {
  const record = useMemo(() => savedRecordOf(members), [members]);
  if (!record) {
    return (
      <Card>
        <AppText tone="muted">
          Nothing yet. When a coming month gets its value, what was forecast and
          planned for it is saved, and scored here.
        </AppText>
      </Card>
    );
  }

  const { months, overrides } = record;
  const isGroup = members.length > 1;
  const figures = months.flatMap(({ actual, final, unadjusted }) => [
    actual,
    final,
    unadjusted ?? final,
  ]);
  const format = briefFormatOf(figures);
  const rowOf = ({
    month,
    actual,
    final,
    unadjusted,
    overridden,
    seriesCount,
  }: SavedMonth): FigureRow => ({
    title: formatMonth(month),
    cells: [
      unadjusted === null ? null : { text: format(unadjusted) },
      overridden ? { text: format(final), tone: 'green' } : null,
      { text: format(actual), strong: true },
    ],
    notes: compact([
      isGroup
        ? seriesCount < members.length &&
          `${formatCount(seriesCount)} of ${formatCount(members.length)} series`
        : overridden && wordOverride(members[0].doc, month),
    ]).map(text => ({ text })),
  });

  return (
    <>
      <Card>
        <View>
          <AppText variant="caption" tone="muted">
            {compact([
              countOf(months.length, 'month'),
              isGroup && 'its members, weighted by size',
            ]).join(' · ')}
          </AppText>
          <AppText variant="label">{wordScore(record, unit)}</AppText>
        </View>
        {overrides && (
          <AppText>
            {wordHelped(overrides)}. {wordOverrideEffect(overrides, unit)}.
          </AppText>
        )}
      </Card>
      <FigureTable
        headings={['Month', 'Forecast', 'Plan', 'Actual']}
        figures={figures.map(format)}
        rows={months.map(rowOf)}
      />
    </>
  );
};
