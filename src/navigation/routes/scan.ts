export type ScanTabParams = { mode?: 'entry' | 'exit' } | undefined;

export { View as ScanTabScreen } from 'react-native';
