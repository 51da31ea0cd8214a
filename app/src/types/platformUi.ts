import type { Month } from '@monthcast/domain';
import type { CanvasRef } from '@shopify/react-native-skia';
import type React from 'react';
import type { View } from 'react-native';

/** Mounted under its field while that is open. */
export interface MonthPickerProps {
  label: string;
  value: Month;
  min: Month;
  max: Month;
  onChange: (month: Month) => void;
  /** Called by a picker that closes itself, as a dialog does. */
  onClose: () => void;
}

interface ChartTarget {
  /** The whole picture: the canvas with its title, labels and legend. */
  view: View;
  canvas: CanvasRef;
}

/** The interface parts that each entry point supplies. */
export interface PlatformUi {
  MonthPicker: React.FC<MonthPickerProps>;
  /** Gives a PNG in base64. */
  captureChart: (target: ChartTarget) => Promise<string>;
}
