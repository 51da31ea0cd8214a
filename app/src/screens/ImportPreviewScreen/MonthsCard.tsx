import { addMonths } from '@monthcast/domain';
import React from 'react';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Segments } from '../../components/Segments';
import { openMonthsOf } from '../../series/import/openMonths';
import { partActionOf, type Choices } from '../../series/import/plan';
import type { Preview } from '../../series/import/remember';
import { formatMonth } from '../../utils/formatDate';
import { formatNames } from '../../utils/formatNames';
import {
  currentOptions,
  differingHintOf,
  differingOptions,
  partHintOf,
  partOptions,
} from './monthWording';
import { useStyles } from './styles';

interface MonthsCardProps {
  preview: Preview;
  onChange: (choices: Choices) => void;
}

/**
 * The choices about months: no stored one changes, and no part of one becomes
 * an actual, without them.
 */
export const MonthsCard: React.FC<MonthsCardProps> = ({
  preview,
  onChange,
}) => {
  const styles = useStyles();
  const { offers, choices } = preview;
  const thisMonth = offers.today.month;
  const { parts, later, differing, doubted, mayAdd } = openMonthsOf(preview);
  const answer = (chosen: Choices['differing']) =>
    onChange({ ...choices, differing: chosen });
  const isApart = choices.differing === 'apart';
  const showsDiffering =
    doubted.length === 0 && (differing.length > 0 || isApart);
  const laterLabel = `${formatMonth(addMonths(thisMonth, 1))} and later`;

  return (
    <>
      {doubted.length > 0 && (
        <Notice
          kind="warning"
          message={`This file disagrees with the months that you have stored for ${formatNames(doubted.map(row => row.incoming.name))}. Is it about the same thing?`}>
          <Pill label="No, make new series" onPress={() => answer('apart')} />
          <Pill
            label="Yes, use the file’s months"
            onPress={() => answer('replace')}
          />
          <Pill label="Yes, keep mine" onPress={() => answer('skip')} />
        </Notice>
      )}
      {(showsDiffering || parts.length > 0 || later) && (
        <Card style={styles.fields}>
          {showsDiffering && (
            <Field
              label="Stored months that differ"
              hint={differingHintOf(differing)}>
              <Segments<NonNullable<Choices['differing']>>
                label="Stored months that differ"
                options={[
                  ...differingOptions(mayAdd),
                  ...(isApart
                    ? [{ value: 'apart' as const, label: 'New series' }]
                    : []),
                ]}
                value={choices.differing ?? 'skip'}
                onChange={answer}
              />
            </Field>
          )}
          {parts.map(part => {
            const isCurrent = part.month === thisMonth;
            const label = `${isCurrent ? '' : 'Part of '}${formatMonth(part.month)}`;
            const optionsOf = isCurrent ? currentOptions : partOptions;
            return (
              <Field
                key={part.month}
                label={label}
                hint={partHintOf(part, isCurrent)}>
                <Segments
                  label={label}
                  options={optionsOf(part.isStored, mayAdd)}
                  value={partActionOf(offers, choices, part.month)}
                  onChange={action =>
                    onChange({
                      ...choices,
                      parts: new Map(choices.parts).set(part.month, action),
                    })
                  }
                />
              </Field>
            );
          })}
          {later && (
            <Field
              label={laterLabel}
              hint="These months haven’t begun, so their figures can’t be actuals yet.">
              <Segments
                label={laterLabel}
                options={partOptions(later.isStored, false)}
                value={choices.later}
                onChange={action => onChange({ ...choices, later: action })}
              />
            </Field>
          )}
        </Card>
      )}
    </>
  );
};
