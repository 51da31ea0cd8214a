import { TOTAL_RULES, type TotalRule } from '@monthcast/domain';
import { lowerFirst } from 'es-toolkit';
import React from 'react';
import { View } from 'react-native';
import { IconDisc } from '../../components/IconDisc';
import { ListCard } from '../../components/ListCard';
import { RadioRow } from '../../components/RadioRow';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useLayer } from '../../hooks/useLayer';
import { useOverlay } from '../../hooks/useOverlay';
import { TOTAL_RULE_NAMES } from '../../series/year/wording';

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

interface TotalRuleCardProps {
  rule: TotalRule;
  /** What the rule goes by, while nobody has chosen it. */
  guessedFrom: string | null;
  /** Absent for whoever may not change it. */
  onChoose?: (rule: TotalRule, message: string) => void;
}

/** Says how a year adds up, and lets that be changed. */
export const TotalRuleCard: React.FC<TotalRuleCardProps> = ({
  rule,
  guessedFrom,
  onChoose,
}) => {
  const open = useOverlay();
  const choose = (chosen: TotalRule) =>
    onChoose?.(chosen, `A year is now ${lowerFirst(TOTAL_RULE_NAMES[chosen])}`);

  return (
    <ListCard>
      <Row
        leading={<IconDisc icon="calculator" accent="cyan" />}
        title={TITLE}
        caption={
          TOTAL_RULE_NAMES[rule] +
          (guessedFrom ? `, going by ${guessedFrom}` : '')
        }
        onPress={
          onChoose &&
          (() => open(<TotalRuleSheet value={rule} onChoose={choose} />))
        }
      />
    </ListCard>
  );
};
