import { TOTAL_RULES, type TotalRule } from '@monthcast/domain';
import { lowerFirst } from 'es-toolkit';
import React from 'react';
import { View } from 'react-native';
import { IconDisc } from '../../components/IconDisc';
import { ListCard } from '../../components/ListCard';
import { RadioRow } from '../../components/RadioRow';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useEdit } from '../../hooks/useEdit';
import { useLayer } from '../../hooks/useLayer';
import { useOverlay } from '../../hooks/useOverlay';
import { useRights } from '../../hooks/useRights';
import { changePlanning, planningOf } from '../../series/planning';
import { totalRuleOf } from '../../series/year/totalRule';
import { TOTAL_RULE_NAMES } from '../../series/year/wording';
import type { SeriesProps } from '../../types/navigation';

const EXAMPLES: Record<TotalRule, string> = {
  sum: 'For sales, costs and anything else that adds up',
  last: 'For a level, such as subscribers or a balance',
  average: 'For a price or a rate',
};

const TITLE = 'How a year adds up';

interface TotalRuleSheetProps {
  value: TotalRule;
  onChoose: (rule: TotalRule) => void;
}

const TotalRuleSheet: React.FC<TotalRuleSheetProps> = ({ value, onChoose }) => {
  const { close } = useLayer();
  return (
    <Sheet title={TITLE}>
      <View role="radiogroup" aria-label={TITLE}>
        {TOTAL_RULES.map(rule => (
          <RadioRow
            key={rule}
            title={TOTAL_RULE_NAMES[rule]}
            caption={EXAMPLES[rule]}
            ticked={rule === value}
            onPress={() => {
              close();
              onChoose(rule);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};

/** Says how the series' year adds up, and lets its owner change that. */
export const TotalRuleCard: React.FC<SeriesProps> = ({ doc }) => {
  const open = useOverlay();
  const edit = useEdit(doc.series.id);
  const { isOwner } = useRights(doc);
  const rule = totalRuleOf(doc);
  const isGuess = rule !== 'sum' && planningOf(doc).totalRule === null;
  const choose = (totalRule: TotalRule) =>
    edit(changePlanning({ totalRule }), {
      message: `A year is now ${lowerFirst(TOTAL_RULE_NAMES[totalRule])}`,
    });
  return (
    <ListCard>
      <Row
        leading={<IconDisc icon="calculator" accent="cyan" />}
        title={TITLE}
        caption={
          TOTAL_RULE_NAMES[rule] + (isGuess ? ', going by its name' : '')
        }
        onPress={
          isOwner
            ? () => open(<TotalRuleSheet value={rule} onChoose={choose} />)
            : undefined
        }
      />
    </ListCard>
  );
};
