import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';

import { useContentColor, type ContentColor } from '@/styles/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the text or control around it carries the accessible name. */
export function AppIcon({ name, size = 24, color = 'text' }: AppIconProps) {
  return <MaterialIcons aria-hidden name={name} size={size} color={useContentColor(color)} />;
}
