import React from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Wrap } from '../../components/Wrap';
import {
  withAllTicked,
  type Choices,
  type PlannedRow,
} from '../../series/import/plan';
import { formatCount } from '../../utils/formatNumber';
import { summaryOf } from './wording';

interface FoundHeadingProps {
  rows: readonly PlannedRow[];
  choices: Choices;
  onChange: (choices: Choices) => void;
}

export const FoundHeading: React.FC<FoundHeadingProps> = ({
  rows,
  choices,
  onChange,
}) => {
  const hasTicked = rows.some(({ ticked }) => ticked);
  return (
    <Section
      title={`${formatCount(rows.length)} found`}
      aside={
        <Wrap>
          <AppText variant="caption" tone="muted">
            {summaryOf(rows)}
          </AppText>
          {rows.length > 1 && (
            <Button
              variant="quiet"
              label={hasTicked ? 'Untick all' : 'Tick all'}
              onPress={() => onChange(withAllTicked(choices, rows, !hasTicked))}
            />
          )}
        </Wrap>
      }
    />
  );
};
