import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...stackProps }: RowProps) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...stackProps}
    />
  );
}
