import React from 'react';
import { View } from 'react-native';
import type { AccentName } from '../../styles';
import { AppText } from '../AppText';
import { Chip, type ChipProps } from '../Chip';
import { Sparkline } from '../Sparkline';
import { Tick } from '../Tick';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface SeriesSummaryProps {
  name: string;
  values: readonly (number | null)[];
  accent: AccentName;
  chips: readonly ChipProps[];
  /** Under the name. */
  note?: string;
  figure?: string;
  caption: string;
  /** Undefined where there is nothing to tick. */
  ticked?: boolean;
}

export const spokenSummary = ({
  name,
  note,
  figure,
  caption,
  chips,
}: SeriesSummaryProps): string =>
  [name, figure, caption, note, ...chips.map(chip => chip.label)]
    .filter(Boolean)
    .join(', ');

/** A series as one row of a list. */
export const SeriesSummary: React.FC<SeriesSummaryProps> = ({
  name,
  values,
  accent,
  chips,
  note,
  figure,
  caption,
  ticked,
}) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {ticked !== undefined && <Tick ticked={ticked} />}
      <Sparkline values={values} accent={accent} />
      <View style={styles.lines}>
        <Wrap spread>
          <View style={styles.nameRoom}>
            <AppText variant="rowTitle">{name}</AppText>
          </View>
          {figure ? <AppText variant="value">{figure}</AppText> : null}
        </Wrap>
        <Wrap style={figure !== undefined && styles.fromTheRight}>
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
          {note ? (
            <AppText variant="caption" tone="muted" style={styles.note}>
              {note}
            </AppText>
          ) : null}
        </Wrap>
        {chips.length > 0 && (
          <Wrap>
            {chips.map((chip, at) => (
              <Chip key={at} {...chip} />
            ))}
          </Wrap>
        )}
      </View>
    </View>
  );
};
