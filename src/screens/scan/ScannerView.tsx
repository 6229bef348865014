import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/layout/Row';
import { useCameraPermission } from '@/hooks/scan/useCameraPermission';
import { useRepeatFilter } from '@/hooks/scan/useRepeatFilter';
import { useDevice } from '@/services/dependencies';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { AimingGuide, type AimingGuideProps } from './AimingGuide';
import { CameraIconButton } from './CameraControls';
import { CameraUnavailable } from './CameraUnavailable';
import { CodeEntrySheet } from './CodeEntrySheet';

export interface ScannerViewProps extends Omit<AimingGuideProps, 'showsInstructions'> {
  /** Receives each package's code once, and each typed code. */
  onScan: (code: string) => void;
  /** Shown between the keyboard and torch buttons. */
  header: ReactNode;
  /** Shown under the header. */
  subheader?: ReactNode;
  /** True while a sheet covers the camera, which can still be reading. */
  isCovered?: boolean;
  isPaused?: boolean;
  /** Unmounts the camera, because a phone runs only one preview at a time. */
  isCameraReleased?: boolean;
  isOffline?: boolean;
  /** Offered while the camera is denied. */
  onSearch?: () => void;
}

/** The camera with its controls. Mount it only while its screen has the focus. */
export function ScannerView({
  onScan,
  header,
  subheader,
  isCovered = false,
  isPaused = false,
  isCameraReleased,
  isOffline,
  onSearch,
  ...guideProps
}: ScannerViewProps) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { BarcodeCamera } = useDevice().camera;
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const isNewCode = useRepeatFilter(isCovered);

  const hasCamera = permission === 'granted' && !isOffline;
  const startTyping = () => setIsTyping(true);

  return (
    <View style={[styles.screen, { paddingTop }]}>
      <StatusBar style="light" />
      {hasCamera && !isCameraReleased && (
        <BarcodeCamera
          style={StyleSheet.absoluteFill}
          isTorchOn={isTorchOn}
          isPaused={isPaused || isTyping}
          onScan={(code) => isNewCode(code) && onScan(code)}
        />
      )}
      <Row justify={hasCamera ? 'space-between' : 'center'} style={styles.header}>
        {hasCamera && (
          <CameraIconButton icon="keyboard" label={t('camera.typeCode')} onPress={startTyping} />
        )}
        {header}
        {hasCamera && (
          <CameraIconButton
            icon="flashlight-on"
            label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
            isActive={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </Row>
      <Row justify="center" style={styles.header}>
        {subheader}
      </Row>
      {hasCamera && <AimingGuide showsInstructions={!isCovered} {...guideProps} />}
      {!hasCamera && permission !== null && (
        <CameraUnavailable
          reason={isOffline ? 'offline' : 'denied'}
          onTypeCode={startTyping}
          onSearch={onSearch}
        />
      )}
      {isTyping && (
        <CodeEntrySheet
          onClose={() => setIsTyping(false)}
          onSubmit={(code) => {
            setIsTyping(false);
            onScan(code);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, gap: spacing.sm, backgroundColor: colors.cameraBackground },
  header: { paddingHorizontal: spacing.lg },
}));
