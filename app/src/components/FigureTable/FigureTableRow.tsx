import React from 'react';
import { View } from 'react-native';
import { useTheme, type AccentName, type Tone } from '../../styles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface Words {
  text: string;
  tone?: Tone;
}

/** `add` is an empty cell that a tap on its row fills. */
type FigureCell =
  (Words & { strong?: boolean; struck?: boolean }) | 'add' | null;

export interface FigureRow {
  title: string;
  cells: readonly FigureCell[];
  /** Small print under the cells, at the left. */
  notes: readonly Words[];
  /** The same, at the right. */
  lastNote?: string | null;
  tint?: AccentName;
  action?: { hint: string; onPress: () => void };
}

interface FigureTableRowProps {
  row: FigureRow;
  headings: readonly string[];
  stacked: boolean;
}

export const FigureTableRow: React.FC<FigureTableRowProps> = ({
  row: { title, cells, notes, lastNote, tint, action },
  headings,
  stacked,
}) => {
  const styles = useStyles();
  const { accents } = useTheme();

  const contentOf = (cell: FigureCell) =>
    cell === 'add' ? (
      <View style={styles.add}>
        <Icon name="plus" size={10} tone="muted" />
      </View>
    ) : (
      cell && (
        <AppText
          variant={cell.strong ? 'strong' : 'body'}
          tone={cell.tone ?? (cell.strong ? 'ink' : 'muted')}
          style={cell.struck && styles.struck}>
          {cell.text}
        </AppText>
      )
    );

  const content = (
    <>
      <View style={!stacked && styles.columns}>
        <AppText variant="emphasis" style={!stacked && styles.titleColumn}>
          {title}
        </AppText>
        {cells.map((cell, at) =>
          stacked ? (
            cell && (
              <Wrap key={at} spread>
                <AppText variant="caption" tone="muted">
                  {headings[at]}
                </AppText>
                {contentOf(cell)}
              </Wrap>
            )
          ) : (
            <View key={at} style={[styles.column, styles.figure]}>
              {cell && cell !== 'add' && (
                <AppText style={styles.spokenOnly}>{headings[at]}</AppText>
              )}
              {contentOf(cell)}
            </View>
          ),
        )}
      </View>
      {notes.length > 0 || lastNote ? (
        <Wrap>
          {notes.map(({ text, tone = 'muted' }) => (
            <AppText key={text} variant="chip" tone={tone}>
              {text}
            </AppText>
          ))}
          <AppText variant="chip" tone="muted" style={styles.lastNote}>
            {lastNote}
          </AppText>
        </Wrap>
      ) : null}
    </>
  );

  const style = [styles.row, tint && { backgroundColor: accents[tint].tint }];
  return action ? (
    <Touchable
      label={null}
      accessibilityHint={action.hint}
      onPress={action.onPress}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
};
