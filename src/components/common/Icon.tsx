import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { usePalette } from '../../theme/ThemeContext';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 22, color }: Props): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color ?? palette.secondaryText}
      aria-hidden
    />
  );
}
