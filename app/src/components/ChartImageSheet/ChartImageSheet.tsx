import { useCanvasRef } from '@shopify/react-native-skia';
import React, { useRef } from 'react';
import { View } from 'react-native';
import type { ChartMonth } from '../../charts/chartMonths';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useLayer } from '../../hooks/useLayer';
import { usePlatformUi } from '../../hooks/usePlatformUi';
import { useTask } from '../../hooks/useTask';
import { shareChartImage } from '../../store/thunks/shareOut';
import type { SeriesProps } from '../../types/navigation';
import { formatMonthSpan } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chart } from '../Chart';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { useStyles } from './styles';

interface ChartImageSheetProps extends SeriesProps {
  months: readonly ChartMonth[];
}

/** Shows the picture exactly as it will be sent. */
export const ChartImageSheet: React.FC<ChartImageSheetProps> = ({
  doc,
  months,
}) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { captureChart } = usePlatformUi();
  const { close } = useLayer();
  const { run, busy, error } = useTask();
  const view = useRef<View>(null);
  const canvas = useCanvasRef();
  const { name, unit } = doc.series;
  const period = formatMonthSpan(
    months[0].month,
    months[months.length - 1].month,
  );

  const share = () =>
    run(async () => {
      if (view.current && canvas.current) {
        const png = await captureChart({
          view: view.current,
          canvas: canvas.current,
        });
        if ((await dispatch(shareChartImage(name, png))) !== 'cancelled') {
          close();
        }
      }
    });

  return (
    <Sheet
      title="Share chart"
      footer={
        <Button
          label="Share image"
          icon="share-nodes"
          busy={busy}
          onPress={share}
        />
      }>
      <View style={styles.pictureFrame}>
        <View ref={view} collapsable={false} style={styles.picture}>
          <View>
            <AppText variant="label">{name}</AppText>
            <AppText variant="caption" tone="muted">
              {[unit, period, 'Monthcast'].filter(Boolean).join(' · ')}
            </AppText>
          </View>
          <Chart months={months} height={190} canvasRef={canvas} />
        </View>
      </View>
      <Notice kind="error" message={error} />
    </Sheet>
  );
};
