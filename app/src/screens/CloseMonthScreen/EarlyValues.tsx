import type { Month } from '@monthcast/domain';
import React from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { ActiveCell } from '../../components/AmountCell';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { confirmActual, earlyActualOf } from '../../series/soFar';
import { selectDocsOf } from '../../store/selectors/series';
import { editSeries } from '../../store/thunks/series';
import { formatMonthName } from '../../utils/formatDate';
import { countOf } from '../../utils/formatNumber';
import { useStyles } from './styles';

interface EarlyValuesProps {
  ids: readonly string[];
  month: Month;
  activeCell: ActiveCell;
}

/** Offers to keep at once all the whole months that were entered early. */
export const EarlyValues: React.FC<EarlyValuesProps> = ({
  ids,
  month,
  activeCell,
}) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { run } = useTask(useSnackbar());
  const earlyIds = useAppSelector(
    state =>
      selectDocsOf(state, ids)
        .filter(doc => earlyActualOf(doc, month))
        .map(doc => doc.series.id),
    shallowEqual,
  );
  const keepAll = () =>
    run(() => {
      activeCell.current?.save();
      dispatch(editSeries(earlyIds, confirmActual(month)));
    });
  return earlyIds.length < 2 ? null : (
    <View style={styles.notice}>
      <Notice
        message={`${countOf(earlyIds.length, 'value')} were entered before ${formatMonthName(month)} ended.`}>
        <Pill label="Keep them all" onPress={keepAll} />
      </Notice>
    </View>
  );
};
