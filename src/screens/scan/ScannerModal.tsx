import { useDevice } from '@/services/dependencies';

import { ScannerView } from './ScannerView';
import { ScannerTitle, ScannerWindow } from './ScannerWindow';

export interface ScannerModalProps {
  visible?: boolean;
  title: string;
  subtitle?: string;
  /** Receives the raw text. The scanner stays open until its parent hides it. */
  onScan: (code: string) => void;
  onClose: () => void;
}

export function ScannerModal({
  visible = true,
  title,
  subtitle,
  onScan,
  onClose,
}: ScannerModalProps) {
  const { haptics } = useDevice();
  if (!visible) return null;
  return (
    <ScannerWindow onClose={onClose}>
      <ScannerView
        header={<ScannerTitle title={title} subtitle={subtitle} />}
        onScan={(code) => {
          haptics.vibrate('success');
          onScan(code);
        }}
      />
    </ScannerWindow>
  );
}
