import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Tone } from '@/styles/palettes';

interface ProgressRowProps {
  ratio: number;
  label: string;
  tone?: Tone;
}

export function ProgressRow({ ratio, label, tone }: ProgressRowProps) {
  return (
    <Row gap="md">
      <Stack fill>
        <ProgressBar ratio={ratio} tone={tone} />
      </Stack>
      <AppText variant="captionStrong">{label}</AppText>
    </Row>
  );
}
