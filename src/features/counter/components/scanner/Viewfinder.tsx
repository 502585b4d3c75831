import {type BarcodeType, CameraView} from 'expo-camera';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components/ui/AppText';
import {Spinner} from '../../../../components/ui/Spinner';
import {colors, radii, spacing} from '../../../../theme';
import {useSingleRead} from '../../hooks/useSingleRead';

export interface ScanOptions {
  barcodeTypes: BarcodeType[];
  instruction: string;
  /** A code is being checked. */
  isBusy: boolean;
  /** Must set `isBusy` or show a result. */
  onRead(code: string): void;
}

interface ViewfinderProps extends ScanOptions {
  hasResult: boolean;
  isTorchOn: boolean;
  onError(): void;
}

export function Viewfinder({
  barcodeTypes,
  instruction,
  isBusy,
  hasResult,
  isTorchOn,
  onRead,
  onError,
}: ViewfinderProps) {
  const handleBarcode = useSingleRead(isBusy || hasResult, onRead);
  return (
    <>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={{barcodeTypes}}
        onBarcodeScanned={handleBarcode}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
      {!hasResult && (
        <View onTouchStart={Keyboard.dismiss} style={styles.guide}>
          <View style={styles.frame}>
            {isBusy && (
              <Spinner label="Checking" size="large" color="onPrimary" />
            )}
          </View>
          <View style={styles.instruction}>
            <AppText variant="captionBold" color="onPrimary" isCentered>
              {instruction}
            </AppText>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  frame: {
    flexShrink: 1,
    width: 236,
    height: 236,
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.onPrimary,
    borderRadius: radii.sheet,
  },
  instruction: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.viewfinder,
  },
});
