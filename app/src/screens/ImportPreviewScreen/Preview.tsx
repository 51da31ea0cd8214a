import React, { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSlice } from '../../components/CardSlice';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJob } from '../../hooks/useJob';
import { useOverlay } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  withRowChoice,
  type PlannedRow,
  type RowChoice,
} from '../../series/import/plan';
import { confirmImport } from '../../store/thunks/importing';
import type { Read } from '../../tables';
import { formatCount } from '../../utils/formatNumber';
import { FoundHeading } from './FoundHeading';
import { FoundRow } from './FoundRow';
import { FoundSheet } from './FoundSheet';
import { GroupsCard } from './GroupsCard';
import { MappingCard } from './mapping/MappingCard';
import { MonthsCard } from './MonthsCard';
import { PlansCard } from './PlansCard';
import { latestFormatOf } from './rowWording';
import { useStyles } from './styles';
import { usePreview } from './usePreview';
import type { ChangeMapping } from './useReading';
import { notesOf } from './wording';

interface PreviewProps {
  header: ReactNode;
  /** The way on, when nothing can be imported. */
  anotherFile: ReactNode;
  reading: Read;
  /** Files of an archive that are not tables. */
  skipped: readonly string[];
  /** How far a changed mapping has been applied. Null when none is under way. */
  rereadFraction: number | null;
  onChange: ChangeMapping;
}

/** How the table is read, and what each series would do to the device. */
export const Preview: React.FC<PreviewProps> = ({
  header,
  anotherFile,
  reading,
  skipped,
  rereadFraction,
  onChange,
}) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const open = useOverlay();
  const showSnackbar = useSnackbar();
  const { start, busy, fraction, error } = useJob();
  const { offers, rows, choices, setChoices, isCurrent, plan, query } =
    usePreview(reading, !busy);
  const tickedCount = rows.filter(({ ticked }) => ticked).length;
  const format = useMemo(() => latestFormatOf(rows), [rows]);
  const count = `${formatCount(tickedCount)} series`;

  const choose = useCallback(
    ({ offer }: PlannedRow, choice: RowChoice) =>
      setChoices(others => withRowChoice(others, offer.id, choice)),
    [setChoices],
  );
  // Read on a tap, so that a change of choices redraws only its own row.
  const latestChoices = useRef(choices);
  latestChoices.current = choices;
  const showRow = useCallback(
    (row: PlannedRow) =>
      open(
        <FoundSheet
          planWith={choice =>
            plan(
              withRowChoice(latestChoices.current, row.offer.id, choice),
            ).find(({ offer }) => offer === row.offer) ?? row
          }
          onChoose={choice => choose(row, choice)}
        />,
      ),
    [choose, open, plan],
  );

  const footer = () => {
    if (busy) {
      return <Progress label={`Importing ${count}…`} fraction={fraction} />;
    }
    if (!offers || !isCurrent || rereadFraction !== null) {
      return (
        <Progress label="Reading the table…" fraction={rereadFraction ?? 1} />
      );
    }
    const confirm = () =>
      start(async options => {
        const { closedMonth, undo } = await dispatch(
          confirmImport({ offers, choices, rows }, options),
        );
        navigation.popTo('SeriesList');
        if (closedMonth) {
          navigation.navigate('Review', { month: closedMonth });
        }
        showSnackbar(`Imported ${count}`, () => dispatch(undo));
      });
    return rows.length === 0 ? (
      anotherFile
    ) : (
      <>
        <Notice kind="error" message={error} />
        <Button
          label={`Import ${count}`}
          disabled={tickedCount === 0}
          onPress={confirm}
        />
      </>
    );
  };

  return (
    <Screen footer={footer()}>
      {header}
      <FlatList
        data={rows}
        keyExtractor={({ offer }) => offer.id}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={5}
        ListHeaderComponent={
          <View style={styles.aboveRows}>
            {offers && (
              <MonthsCard
                preview={{ offers, choices, rows }}
                onChange={setChoices}
              />
            )}
            {offers && (
              <PlansCard
                preview={{ offers, choices, rows }}
                onChange={setChoices}
              />
            )}
            <MappingCard
              reading={reading}
              disabled={busy || rereadFraction !== null}
              onChange={onChange}
            />
            {offers && (
              <GroupsCard
                preview={{ offers, choices, rows }}
                onChange={setChoices}
              />
            )}
            <Notice
              message={notesOf(reading, skipped, offers?.missing ?? [])}
            />
            {rows.length > 0 && (
              <FoundHeading
                rows={rows}
                choices={choices}
                onChange={setChoices}
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === rows.length - 1}>
            <FoundRow
              row={item}
              query={query(item)}
              format={format}
              onChoose={choose}
              onShow={showRow}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
};
