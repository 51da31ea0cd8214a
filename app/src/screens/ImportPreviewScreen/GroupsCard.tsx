import { sumBy } from 'es-toolkit';
import React, { useMemo } from 'react';
import { Card } from '../../components/Card/Card';
import { Notice } from '../../components/Notice/Notice';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { useAppSelector } from '../../hooks/useAppSelector';
import { groupPlanOf } from '../../series/import/groupPlan';
import type { Choices } from '../../series/import/plan';
import type { Preview } from '../../series/import/remember';
import { emptyIsZeroIn, emptyMonthsOf } from '../../series/import/zeros';
import { selectGroupTree } from '../../store/selectors/groups';
import { countOf } from '../../utils/formatNumber';
import { wordAdditions, wordFresh, wordProfitGap } from './groupWording';
import { useStyles } from './styles';

interface GroupsCardProps {
  preview: Preview;
  onChange: (choices: Choices) => void;
}

/** The groups that the file's categories or sections make, and a report's empty cells. */
export const GroupsCard: React.FC<GroupsCardProps> = ({
  preview,
  onChange,
}) => {
  const styles = useStyles();
  const { offers, choices, rows } = preview;
  const tree = useAppSelector(selectGroupTree);
  const plan = useMemo(
    () => groupPlanOf({ offers, choices, rows }, tree),
    [choices, offers, rows, tree],
  );
  const empty = useMemo(
    () => ({
      count: sumBy(offers.offers, offer => emptyMonthsOf(offer, offers).length),
      isZero: emptyIsZeroIn(offers),
    }),
    [offers],
  );
  const { fresh, additions } = plan;
  const hasProfit = plan.makes || fresh.every(({ profitName }) => !profitName);

  return (
    <>
      {fresh.length + additions.length + empty.count > 0 && (
        <Card style={styles.fields}>
          {fresh.length > 0 && (
            <SwitchRow
              label={`Make ${countOf(fresh.length, 'group')}`}
              caption={wordFresh(plan)}
              value={plan.makes}
              disabled={!plan.hasRoom}
              onChange={makesGroups => onChange({ ...choices, makesGroups })}
            />
          )}
          {additions.length > 0 && (
            <SwitchRow
              label="Add what is new to its group"
              caption={wordAdditions(plan)}
              value={plan.adds}
              onChange={addsToGroups => onChange({ ...choices, addsToGroups })}
            />
          )}
          {empty.count > 0 && (
            <SwitchRow
              label="Empty cells are 0"
              caption={`The report’s profit counts its ${countOf(empty.count, 'empty cell')} as 0. Left empty, such a month is missing or forecast.`}
              value={choices.emptyIsZero ?? empty.isZero}
              onChange={emptyIsZero => onChange({ ...choices, emptyIsZero })}
            />
          )}
        </Card>
      )}
      {hasProfit && <Notice kind="warning" message={wordProfitGap(rows)} />}
    </>
  );
};
