import { type CSSProperties, type FormEvent, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BarcodeCameraProps } from '@/services/device/types';

import demoPackages from '../../server/dev/demo_packages.json';
import { subscribeToWindowEvent } from './windowEvents';

/** Scans a demo package, a typed code, or the `detail` of a `fake-camera-scan` window event. */
export function FakeBarcodeCamera({ isPaused, isTorchOn, onScan, style }: BarcodeCameraProps) {
  const [typedCode, setTypedCode] = useState('');

  useEffect(() => {
    if (!isPaused) return subscribeToWindowEvent('fake-camera-scan', onScan);
  }, [isPaused, onScan]);

  function scanTypedCode(event: FormEvent) {
    event.preventDefault();
    if (typedCode) onScan(typedCode);
    setTypedCode('');
  }

  return (
    <View style={[styles.camera, isTorchOn && styles.lit, style]}>
      {!isPaused && (
        <form data-testid="fake-camera" onSubmit={scanTypedCode} style={FORM_STYLE}>
          <select
            aria-label="Demo package"
            value=""
            onChange={(event) => onScan(event.target.value)}
            style={CONTROL_STYLE}
          >
            <option value="">Scan a demo package…</option>
            {demoPackages.map(({ label, code }) => (
              <option key={label} value={code}>
                {label}
              </option>
            ))}
          </select>
          <input
            aria-label="Simulated scan"
            placeholder="…or any text, then Enter"
            value={typedCode}
            onChange={(event) => setTypedCode(event.target.value)}
            style={CONTROL_STYLE}
          />
        </form>
      )}
    </View>
  );
}

const FORM_STYLE: CSSProperties = { display: 'grid', gap: 8, width: 176 };
const CONTROL_STYLE: CSSProperties = {
  minWidth: 0,
  padding: 10,
  border: 0,
  borderRadius: 8,
  color: '#ECEDEE',
  background: '#11181C',
};

const styles = StyleSheet.create({
  camera: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#2F393F' },
  lit: { backgroundColor: '#55636B' },
});
