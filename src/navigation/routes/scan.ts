import type { ScanMode } from '@/models/scan';

export type ScanTabParams = { mode?: ScanMode } | undefined;

export { ScanScreen as ScanTabScreen } from '@/screens/scan/ScanScreen';
