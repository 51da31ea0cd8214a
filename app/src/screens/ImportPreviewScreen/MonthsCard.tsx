import React from 'react';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Segments } from '../../components/Segments';
import { useCalendar } from '../../hooks/useCalendar';
import { openMonthsOf } from '../../series/import/openMonths';
import type { Choices } from '../../series/import/plan';
import type { Preview } from '../../series/import/remember';
import { formatMonth } from '../../utils/formatDate';
import { formatNames } from '../../utils/formatNames';
import {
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

/** The choices about months: no stored one changes, and no part of one comes in, without them. */
export const MonthsCard: React.FC<MonthsCardProps> = ({
  preview,
  onChange,
}) => {
  const styles = useStyles();
  const { thisMonth } = useCalendar();
  const { choices } = preview;
  const { parts, unfinished, differing, doubted, mayAdd } = openMonthsOf(
    preview,
    thisMonth,
  );
  const answer = (chosen: Choices['differing']) =>
    onChange({ ...choices, differing: chosen });
  const isApart = choices.differing === 'apart';
  const showsDiffering =
    doubted.length === 0 && (differing.length > 0 || isApart);
  const unfinishedLabel = `${formatMonth(thisMonth)} and later`;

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
      {(showsDiffering || parts.length > 0 || unfinished) && (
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
          {parts.map(part => (
            <Field
              key={part.month}
              label={`Part of ${formatMonth(part.month)}`}
              hint={partHintOf(part)}>
              <Segments
                label={`Part of ${formatMonth(part.month)}`}
                options={partOptions(part.isStored, mayAdd)}
                value={choices.parts.get(part.month) ?? 'skip'}
                onChange={action =>
                  onChange({
                    ...choices,
                    parts: new Map(choices.parts).set(part.month, action),
                  })
                }
              />
            </Field>
          ))}
          {unfinished && (
            <Field
              label={unfinishedLabel}
              hint="This month isn’t over, and part of a month would look like a slump.">
              <Segments
                label={unfinishedLabel}
                options={partOptions(unfinished.isStored, false)}
                value={choices.unfinished}
                onChange={action =>
                  onChange({ ...choices, unfinished: action })
                }
              />
            </Field>
          )}
        </Card>
      )}
    </>
  );
};
