import type { Technique } from '@monthcast/domain';
import React from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { useChangeMany } from '../../components/ChangeMany';
import { ExportSheet } from '../../components/ExportSheet';
import { MenuSheet } from '../../components/MenuSheet/MenuSheet';
import { RemoveDialog } from '../../components/RemoveDialog';
import { TechniqueSheet } from '../../components/TechniqueSheet';
import { Wrap } from '../../components/Wrap';
import { TECHNIQUE_NAMES } from '../../config/labels';
import { settingsOnSwitch } from '../../forecast';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import { changeSeries, type Edit } from '../../series/edits';
import { requestOf } from '../../series/forecastInput';
import { batchOfSelection } from '../../series/many/batch';
import { isOwner } from '../../series/rights';
import { selectForecast } from '../../store/selectors/forecasts';
import { selectActingId } from '../../store/selectors/ownership';
import { selectDoc, selectDocsOf } from '../../store/selectors/series';
import { editSeries } from '../../store/thunks/series';
import { changedFields } from '../../utils/changedFields';
import { formatCount } from '../../utils/formatNumber';
import { SelectionAction } from './SelectionAction';
import { SelectionPatternSheet } from './SelectionPatternSheet';
import { useStyles } from './styles';
import { useMakeGroup } from './useMakeGroup';

interface SelectionBarProps {
  ids: ReadonlySet<string>;
  /** The series that the search and the filter let through. */
  listedIds: readonly string[];
  onDone: () => void;
}

export const SelectionBar: React.FC<SelectionBarProps> = ({
  ids,
  listedIds,
  onDone,
}) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const open = useOverlay();
  const showSnackbar = useSnackbar();
  const makeGroup = useMakeGroup(onDone);
  const { openAdjust, openEvent } = useChangeMany(onDone);
  const docs = useAppSelector(state => selectDocsOf(state, ids), shallowEqual);
  const accountId = useAppSelector(selectActingId);
  const owned = docs.filter(doc => isOwner(doc, accountId));
  const othersCount = docs.length - owned.length;
  const unlistedCount =
    docs.length - listedIds.filter(id => ids.has(id)).length;

  const changeTechnique = (technique: Technique) => {
    const state = store.getState();
    const switches = Object.fromEntries(
      owned
        .flatMap(({ series }) => selectDoc(state, series.id) ?? [])
        .map(doc => {
          const request = requestOf(doc);
          const forecast = selectForecast(state, doc.series.id);
          const fit = forecast?.status === 'ready' ? forecast.fit : undefined;
          const after = settingsOnSwitch(request, technique, fit);
          const back = changedFields(after, request.settings);
          return [doc.series.id, { after, back }];
        }),
    );
    const ownedIds = Object.keys(switches);
    const write =
      (side: 'after' | 'back'): Edit =>
      (doc, now) =>
        changeSeries(switches[doc.series.id][side])(doc, now);
    dispatch(editSeries(ownedIds, write('after')));
    showSnackbar(
      `${formatCount(ownedIds.length)} series set to ${TECHNIQUE_NAMES[technique]}`,
      () => dispatch(editSeries(ownedIds, write('back'))),
    );
    onDone();
  };

  const openMore = () =>
    open(
      <MenuSheet
        title={`${formatCount(docs.length)} series`}
        items={[
          {
            icon: 'layer-group',
            title: 'Make a group',
            caption: 'A total, or a profit',
            onPress: () => makeGroup(docs.map(doc => doc.series.id)),
          },
          {
            icon: 'sliders',
            title: 'Adjust months',
            caption: 'By a percentage, or to a total',
            onPress: () => openAdjust(batchOfSelection(docs)),
          },
          {
            icon: 'tag',
            title: 'Add event',
            caption: 'A promotion or a special event',
            onPress: () => openEvent(batchOfSelection(docs)),
          },
        ]}
      />,
    );

  return (
    <>
      <AppText variant="emphasis" aria-live="polite">
        {formatCount(docs.length)} selected
        {unlistedCount > 0 && ` · ${formatCount(unlistedCount)} not shown`}
        {othersCount > 0 &&
          ` · ${formatCount(othersCount)} that you don’t own can’t be tuned or deleted`}
      </AppText>
      <Wrap>
        <View style={styles.actionPair}>
          <SelectionAction
            label="Export"
            icon="file-export"
            disabled={docs.length === 0}
            onPress={() => open(<ExportSheet scope={[...ids]} />)}
          />
          <SelectionAction
            label="Technique"
            icon="sliders"
            disabled={owned.length === 0}
            onPress={() =>
              open(
                <TechniqueSheet
                  title="Change technique"
                  initial={owned[0].series.technique}
                  mixed={owned.some(
                    ({ series }) =>
                      series.technique !== owned[0].series.technique,
                  )}
                  onSave={changeTechnique}
                />,
              )
            }
          />
        </View>
        <View style={styles.actionPair}>
          <SelectionAction
            label="Pattern"
            icon="calendar-days"
            disabled={owned.length === 0}
            onPress={() =>
              open(<SelectionPatternSheet ids={ids} onSaved={onDone} />)
            }
          />
          <SelectionAction
            label="Delete"
            icon="trash"
            disabled={owned.length === 0}
            onPress={() =>
              open(<RemoveDialog docs={owned} onRemoved={onDone} />)
            }
          />
          <SelectionAction
            label="More"
            icon="ellipsis"
            disabled={docs.length === 0}
            onPress={openMore}
          />
        </View>
      </Wrap>
    </>
  );
};
