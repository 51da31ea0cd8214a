import { FontAwesomeFreeSolid } from '@react-native-vector-icons/fontawesome-free-solid/static';
import React, { memo } from 'react';
import { colorOf, useTheme, type Tone } from '../../styles';
import { useStyles } from './styles';

export type IconName = React.ComponentProps<
  typeof FontAwesomeFreeSolid
>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon: React.FC<IconProps> = memo(
  ({ name, size = 16, tone = 'ink' }) => (
    <FontAwesomeFreeSolid
      aria-hidden
      name={name}
      size={size}
      color={colorOf(useTheme(), tone)}
      style={useStyles().icon}
    />
  ),
);
