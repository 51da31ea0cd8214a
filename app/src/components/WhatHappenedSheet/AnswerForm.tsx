import { monthNumberOf, type Month } from '@monthcast/domain';
import React, { useState } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useEditActuals } from '../../hooks/useEditActuals';
import { useLayer } from '../../hooks/useLayer';
import { useOverlay } from '../../hooks/useOverlay';
import { useRights } from '../../hooks/useRights';
import { useSteps } from '../../hooks/useSteps';
import { valueAt } from '../../records/column';
import { liveEventsOf } from '../../series/edits';
import { firstFutureMonthOf } from '../../series/eventTiming';
import { isDiscontinued } from '../../series/planning';
import { answerWith } from '../../series/review/answers';
import { oddRunSteps, type Run } from '../../series/review/oddRun';
import { isYearly } from '../../series/review/repeats';
import { monthsOfStretch } from '../../series/stretch';
import { selectForecast } from '../../store/selectors/forecasts';
import type { SeriesProps } from '../../types/navigation';
import { formatMonthSpan } from '../../utils/formatDate';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { EffectChart, EffectTotal } from '../EffectChart';
import { Notice } from '../Notice/Notice';
import { RadioRow } from '../RadioRow/RadioRow';
import { Segments } from '../Segments/Segments';
import { Sheet } from '../Sheet/Sheet';
import { ActualSheet } from './ActualSheet';
import { optionsFor, type Choice } from './options';
import { RunFields } from './RunFields';
import { useTrial } from './useTrial';
import { wordMonths, wordOutcome, wordRepeatHint } from './wording';

interface AnswerFormProps extends SeriesProps {
  month: Month;
}

const TAG_KINDS = [
  { value: 'promotion', label: 'Promotion' },
  { value: 'oneOff', label: 'One-off' },
] as const;

export const AnswerForm: React.FC<AnswerFormProps> = ({ doc, month }) => {
  const { id, name } = doc.series;
  const open = useOverlay();
  const { close } = useLayer();
  const edit = useEditActuals(id);
  const { isOwner } = useRights(doc);
  const [asked] = useState({ doc, month });
  const isEmpty = valueAt(asked.doc.observations, month) === null;
  const guess = useSteps(oddRunSteps, isEmpty ? null : asked);
  const [chosenRun, setChosenRun] = useState<Run>();
  const [choice, setChoice] = useState<Choice>();
  const [tagKind, setTagKind] = useState<'promotion' | 'oneOff'>();
  // A second tap can land while the sheet slides away.
  const [saved, setSaved] = useState(false);

  const run = chosenRun ?? guess ?? { from: month, to: month };
  const months = monthsOfStretch(run);
  const span = formatMonthSpan(run.from, run.to);
  const forecast = useAppSelector(state => selectForecast(state, id));
  const hasOutlier =
    forecast?.status === 'ready' &&
    forecast.outliers.some(one => months.includes(one.month));
  const options = optionsFor({
    monthCount: months.length,
    isEmpty,
    hasOutlier,
    isOwner,
    isDiscontinued: isDiscontinued(doc),
  });
  const chosen = options.find(option => option.choice === choice)?.choice;

  // A drop is no promotion, and would spoil the average lift that future ones take.
  const [fell, setFell] = useState(false);
  const kind = tagKind ?? (fell ? 'oneOff' : 'promotion');
  const answer =
    chosen === 'value' ? undefined : chosen === 'promotion' ? kind : chosen;
  const trial = useTrial(doc, run, answer);
  const hasFallen =
    (valueAt(doc.observations, run.from) ?? 0) < (trial?.expected?.final ?? 0);
  if (hasFallen !== fell) {
    setFell(hasFallen);
  }

  const taggedBefore = months.find(one =>
    liveEventsOf(doc).some(
      event =>
        !months.includes(event.month) &&
        event.month < firstFutureMonthOf(doc) &&
        monthNumberOf(event.month) === monthNumberOf(one) &&
        !isYearly(doc, event.id),
    ),
  );

  const save = () => {
    setSaved(true);
    close();
    if (answer) {
      edit(answerWith(answer, months), {
        message: wordOutcome(answer, name, span),
      });
    } else {
      open(
        <ActualSheet
          doc={doc}
          month={months.includes(month) ? month : run.from}
        />,
      );
    }
  };

  return (
    <Sheet
      title={`What happened in ${span}?`}
      footer={
        <>
          {trial?.effect && (
            <EffectTotal effect={trial.effect} unchanged={trial.unchanged} />
          )}
          <Button
            label={chosen === 'value' ? 'Open the value' : 'Save'}
            disabled={!chosen || saved || !(isEmpty || guess)}
            onPress={save}
          />
        </>
      }>
      <AppText tone="muted">
        {name}:{' '}
        {wordMonths(doc, trial?.months ?? months, trial?.expected ?? null)}
      </AppText>
      {!isEmpty && <RunFields doc={doc} run={run} onChange={setChosenRun} />}
      {trial?.effect && (
        <EffectChart
          effect={trial.effect}
          unchanged={trial.unchanged}
          highlighted={trial.months}
        />
      )}
      {!isEmpty && taggedBefore && (
        <Notice message={wordRepeatHint(taggedBefore)} />
      )}
      <View role="radiogroup" aria-label="What happened">
        {options.map(option => (
          <RadioRow
            key={option.choice}
            icon={option.icon}
            title={option.title}
            caption={option.caption}
            ticked={option.choice === chosen}
            onPress={() => setChoice(option.choice)}>
            {option.choice === 'promotion' && chosen === 'promotion' && (
              <Segments
                label="It was"
                options={TAG_KINDS}
                value={kind}
                onChange={setTagKind}
              />
            )}
          </RadioRow>
        ))}
      </View>
    </Sheet>
  );
};
