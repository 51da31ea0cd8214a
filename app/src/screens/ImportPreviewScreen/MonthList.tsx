import { KIND_RULES, monthsBetween } from '@monthcast/domain';
import { sortBy, upperFirst } from 'es-toolkit';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FactRow } from '../../components/FactRow';
import { Notice } from '../../components/Notice';
import { valueAt } from '../../records/column';
import { entriesOf } from '../../series/import/months';
import type { PlannedRow } from '../../series/import/plan';
import { formatMonth, formatOrdinal } from '../../utils/formatDate';
import { countOf, formatExact } from '../../utils/formatNumber';
import { useStyles } from './styles';

const MOST_ROWS = 60;

/** Where the file and the series differ: stored months first, then the newest. */
const differencesOf = ({ offered, incoming, target }: PlannedRow) =>
  sortBy(
    entriesOf(offered)
      .map(({ month, value }) => ({
        month,
        value,
        before: target && valueAt(target.observations, month),
        after: incoming.values[monthsBetween(incoming.start, month)] ?? null,
      }))
      .filter(({ value, before, after }) => value !== before || after !== null)
      .reverse(),
    [({ before }) => before === null],
  );

export const MonthList: React.FC<{ row: PlannedRow }> = ({ row }) => {
  const styles = useStyles();
  const differences = differencesOf(row);
  const { leftOut } = row.offer;
  const { plans = [] } = row;
  return (
    <>
      {leftOut.length > 0 && (
        <Notice
          kind="warning"
          message={`${countOf(leftOut.length, 'month')} of the file can’t be stored, from ${formatMonth(leftOut[0])}.`}
        />
      )}
      {differences.length + plans.length === 0 && (
        <AppText tone="muted">There is nothing to add or change.</AppText>
      )}
      <View style={styles.months}>
        {plans.map(({ kind, month, before, value }) => (
          <FactRow
            key={kind + month}
            title={formatMonth(month)}
            chip={{ label: upperFirst(KIND_RULES[kind].noun), accent: 'green' }}
            value={formatExact(value)}
            caption={before === null ? 'New' : `Was ${formatExact(before)}`}
          />
        ))}
        {differences
          .slice(0, MOST_ROWS)
          .map(({ month, value, before, after }) => {
            const stored = before === null ? null : formatExact(before);
            if (month === row.soFar?.month) {
              return (
                <FactRow
                  key={month}
                  title={formatMonth(month)}
                  chip={{ label: 'So far', accent: 'violet' }}
                  value={formatExact(row.soFar.value)}
                  caption={`By the ${formatOrdinal(row.soFar.day)}`}
                />
              );
            }
            return after === null ? (
              <FactRow
                key={month}
                title={formatMonth(month)}
                chip={{ label: 'Skipped' }}
                value={formatExact(value)}
                caption={stored ? `Yours stays ${stored}` : 'Not a whole month'}
              />
            ) : (
              <FactRow
                key={month}
                title={formatMonth(month)}
                chip={stored ? { label: 'Changes', accent: 'amber' } : null}
                value={formatExact(after)}
                caption={stored ? `Was ${stored}` : 'New'}
              />
            );
          })}
      </View>
      {differences.length > MOST_ROWS && (
        <AppText tone="muted">
          And {countOf(differences.length - MOST_ROWS, 'more month')}.
        </AppText>
      )}
    </>
  );
};
