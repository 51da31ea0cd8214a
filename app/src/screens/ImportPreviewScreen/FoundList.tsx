import React, { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardSlice } from '../../components/CardSlice';
import { Field } from '../../components/Field';
import { InnerHeader } from '../../components/InnerHeader';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Select } from '../../components/Select';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJob } from '../../hooks/useJob';
import { useOverlay } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import { importSeries } from '../../store/thunks/importing';
import type { Answers, Found } from '../../tables';
import { formatMonth } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { FoundRow } from './FoundRow';
import { MonthsSheet } from './MonthsSheet';
import { useStyles } from './styles';
import { usePreview } from './usePreview';
import { summaryOf } from './wording';

interface FoundListProps {
  found: Found;
  splitBy: string | undefined;
  onAnswer: (answers: Answers) => void;
}

export const FoundList: React.FC<FoundListProps> = ({
  found: { series, notes, splits },
  splitBy,
  onAnswer,
}) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const open = useOverlay();
  const showSnackbar = useSnackbar();
  const { start, busy, fraction, error } = useJob();
  const preview = usePreview(series);
  const { items, plans, planOf, decide, unfinishedMonth } = preview;
  const count = `${formatCount(plans.length)} series`;

  const confirm = () =>
    start(async options => {
      const undo = await dispatch(importSeries(plans, options));
      navigation.popTo('SeriesList');
      showSnackbar(`Imported ${count}`, () => dispatch(undo));
    });

  const showMonths = useCallback<
    React.ComponentProps<typeof FoundRow>['onShowMonths']
  >(
    (found, choice) =>
      open(
        <MonthsSheet
          found={found}
          initial={choice}
          planOf={planOf(found)}
          onChoose={chosen => decide(found, { choice: chosen, ticked: true })}
        />,
      ),
    [decide, open, planOf],
  );

  const header = (
    <View style={styles.aboveRows}>
      <Notice message={notes.join('\n')} />
      {unfinishedMonth && (
        <Card>
          <SwitchRow
            label={`Include ${formatMonth(unfinishedMonth)} and later`}
            caption="The month isn’t over, and part of a month would look like a slump."
            value={preview.withUnfinished}
            onChange={preview.setWithUnfinished}
          />
        </Card>
      )}
      {preview.hasLowerEnds && (
        <Card>
          <SwitchRow
            label="Lower the first and last month"
            caption="The table has less for them than you stored. It may hold only part of those months, so yours are kept."
            value={preview.trustEnds}
            onChange={preview.setTrustEnds}
          />
        </Card>
      )}
      {splits.length > 0 && (
        <Card>
          <Field label="A series for each">
            <Select
              label="A series for each"
              options={[
                { value: '', label: 'Column of figures' },
                ...splits.map(value => ({ value, label: value })),
              ]}
              value={splitBy ?? ''}
              onChange={heading => onAnswer({ splitBy: heading || undefined })}
            />
          </Field>
        </Card>
      )}
      <Section
        title={`${formatCount(items.length)} found`}
        aside={
          items.length > 1 && (
            <Button
              variant="quiet"
              label={plans.length > 0 ? 'Untick all' : 'Tick all'}
              onPress={() => preview.tickAll(plans.length === 0)}
            />
          )
        }
      />
    </View>
  );

  return (
    <Screen
      footer={
        busy ? (
          <Progress label={`Importing ${count}…`} fraction={fraction} />
        ) : (
          <>
            <Notice kind="error" message={error} />
            <Button
              label={`Import ${count}`}
              disabled={plans.length === 0}
              onPress={confirm}
            />
          </>
        )
      }>
      <InnerHeader title="Import" subtitle={summaryOf(plans)} accent="violet" />
      <FlatList
        data={items}
        keyExtractor={({ found }) => found.name}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={5}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === items.length - 1}>
            <FoundRow {...item} onDecide={decide} onShowMonths={showMonths} />
          </CardSlice>
        )}
      />
    </Screen>
  );
};
