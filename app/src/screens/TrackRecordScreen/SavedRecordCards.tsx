import { compact } from 'es-toolkit';
import React, { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { FigureTable } from '../../components/FigureTable/FigureTable';
import type { FigureRow } from '../../components/FigureTable/FigureTableRow';
import { wordOverride } from '../../series/overrides';
import {
  figuresOfSaved,
  savedRecordOf,
  type SavedMonth,
  type WeightedDoc,
} from '../../series/review/record';
import {
  wordCoverage,
  wordHelped,
  wordOverrideEffect,
  wordScore,
  wordScored,
} from '../../series/review/wording';
import { briefFormatOf } from '../../utils/formatColumn';
import { formatMonth } from '../../utils/formatDate';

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

  const figures = figuresOfSaved(months);
  const format = briefFormatOf(figures);
  const hasPlans = months.some(({ overridden }) => overridden);

  const rowOf = (saved: SavedMonth): FigureRow => {
    const { month, actual, final, unadjusted, overridden } = saved;
    const note =
      members.length > 1
        ? wordCoverage(saved, members)
        : overridden && wordOverride(members[0].doc, month);
    return {
      title: formatMonth(month),
      cells: [
        unadjusted === null ? null : { text: format(unadjusted) },
        ...(hasPlans
          ? [
              overridden
                ? { text: format(final), tone: 'green' as const }
                : null,
            ]
          : []),
        { text: format(actual), strong: true },
      ],
      notes: note ? [{ text: note }] : [],
    };
  };

  return (
    <>
      <Card>
        <View>
          <AppText variant="caption" tone="muted">
            {wordScored(record, members)}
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
        headings={compact(['Month', 'Forecast', hasPlans && 'Plan', 'Actual'])}
        figures={figures.map(format)}
        rows={months.map(rowOf)}
      />
    </>
  );
};
