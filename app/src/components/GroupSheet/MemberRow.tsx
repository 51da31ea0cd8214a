import { compact } from 'es-toolkit';
import React, { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { Input } from '../Input/Input';
import { SignDisc } from '../SignDisc';
import { Touchable } from '../Touchable/Touchable';
import { Wrap } from '../Wrap/Wrap';
import { lacksRate, mayNeedRate, type DraftMember } from './draft';
import { useStyles } from './styles';

interface MemberRowProps {
  member: DraftMember;
  groupUnit: string;
  showsRate: boolean;
  /** A save was refused, so a missing rate is marked. */
  checked: boolean;
  onChange: (member: DraftMember) => void;
  onRemove: (memberId: string) => void;
}

export const MemberRow: React.FC<MemberRowProps> = memo(
  ({ member, groupUnit, showsRate, checked, onChange, onRemove }) => {
    const styles = useStyles();
    const { memberId, name, unit, sign, rate } = member;
    const differs = mayNeedRate(member, groupUnit);
    const isNeeded = lacksRate({ ...member, rate: '' }, groupUnit);

    return (
      <View style={styles.member}>
        <View style={styles.line}>
          <Touchable
            role="checkbox"
            aria-checked={sign < 0}
            label={`Subtract ${name}`}
            onPress={() => onChange({ ...member, sign: sign < 0 ? 1 : -1 })}
            style={styles.sign}>
            <SignDisc factor={sign} />
          </Touchable>
          <View style={styles.words}>
            <AppText variant="rowTitle">{name}</AppText>
            <AppText variant="caption" tone="muted">
              {compact([sign < 0 ? 'Subtracted' : 'Added', unit]).join(' · ')}
            </AppText>
          </View>
          <IconButton
            icon="xmark"
            label={`Remove ${name}`}
            onPress={() => onRemove(memberId)}
          />
        </View>
        {(showsRate || differs) && (
          <Wrap style={styles.factorLine}>
            <AppText tone="muted">×</AppText>
            <Input
              label={`Price or rate of ${name}`}
              placeholder={isNeeded ? 'Needed' : '1'}
              value={rate}
              invalid={checked && lacksRate(member, groupUnit)}
              keyboardType="decimal-pad"
              returnKeyType="done"
              onChangeText={text => onChange({ ...member, rate: text })}
              style={styles.factor}
            />
            {differs && groupUnit !== '' && (
              <AppText variant="caption" tone="muted">
                {unit ? `${groupUnit} per ${unit}` : `${groupUnit} each`}
              </AppText>
            )}
          </Wrap>
        )}
      </View>
    );
  },
);
