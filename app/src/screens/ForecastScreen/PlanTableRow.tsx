import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Wrap } from '../../components/Wrap';
import type { PlanTexts } from './planTexts';
import { useStyles } from './styles';

interface PlanTableRowProps {
  texts: PlanTexts;
  stacked: boolean;
  onPress?: () => void;
}

export const PlanTableRow: React.FC<PlanTableRowProps> = ({
  texts,
  stacked,
  onPress,
}) => {
  const styles = useStyles();
  const overridden = texts.override !== null;
  const cells = Object.entries({
    Generated: (
      <AppText tone="muted" style={overridden && styles.struck}>
        {texts.generated}
      </AppText>
    ),
    Override: overridden ? (
      <AppText variant="strong" tone="green">
        {texts.override}
      </AppText>
    ) : (
      onPress && (
        <View style={styles.add}>
          <Icon name="plus" size={10} tone="muted" />
        </View>
      )
    ),
    Final: <AppText variant="strong">{texts.final}</AppText>,
  });

  const content = (
    <>
      <View style={!stacked && styles.columns}>
        <AppText variant="emphasis" style={!stacked && styles.monthColumn}>
          {texts.month}
        </AppText>
        {cells.map(([heading, cell]) =>
          stacked ? (
            <Wrap key={heading} spread>
              <AppText variant="caption" tone="muted">
                {heading}
              </AppText>
              {cell}
            </Wrap>
          ) : (
            <View key={heading} style={[styles.column, styles.figure]}>
              {(heading !== 'Override' || overridden) && (
                <AppText style={styles.spokenOnly}>{heading}</AppText>
              )}
              {cell}
            </View>
          ),
        )}
      </View>
      {texts.event || texts.range ? (
        <Wrap spread>
          <AppText variant="chip" tone="amber">
            {texts.event}
          </AppText>
          <AppText variant="chip" tone="muted">
            {texts.range}
          </AppText>
        </Wrap>
      ) : null}
    </>
  );

  const style = [
    styles.row,
    texts.event !== null && styles.promoted,
    overridden && styles.overridden,
  ];
  return onPress ? (
    <Touchable
      label={null}
      accessibilityHint="Overrides this month"
      onPress={onPress}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
};
