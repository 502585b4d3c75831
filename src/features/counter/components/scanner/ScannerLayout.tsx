import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Screen} from '../../../../components/common/Screen';
import {StaleBanner} from '../../../../components/common/StaleBanner';
import type {IconButtonProps} from '../../../../components/ui/IconButton';
import {colors} from '../../../../theme';
import {useCameraPermission} from '../../hooks/useCameraPermission';
import {CameraUnavailable} from './CameraUnavailable';
import {type ScanOptions, Viewfinder} from './Viewfinder';

interface ScannerLayoutProps extends ScanOptions {
  title: string;
  subtitle?: string;
  /** The form for a typed code. */
  manualEntry: ReactNode;
  /** A `ScanResult`. It replaces `manualEntry` and pauses scanning. */
  result: ReactNode;
  onClose(): void;
}

export function ScannerLayout({
  title,
  subtitle,
  manualEntry,
  result,
  onClose,
  ...scanOptions
}: ScannerLayoutProps) {
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasCamera = permission === 'granted' && !hasCameraError;

  const torchAction: IconButtonProps = {
    icon: isTorchOn ? 'flashlight-off' : 'flashlight',
    label: isTorchOn ? 'Turn the torch off' : 'Turn the torch on',
    onPress: () => setIsTorchOn(!isTorchOn),
  };

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      actions={hasCamera ? [torchAction] : []}
      footer={result ? undefined : manualEntry}>
      <StaleBanner />
      <View style={styles.body}>
        {hasCamera && isFocused && (
          <Viewfinder
            {...scanOptions}
            hasResult={Boolean(result)}
            isTorchOn={isTorchOn}
            onError={() => setHasCameraError(true)}
          />
        )}
        {!hasCamera && permission !== 'pending' && !result && (
          <CameraUnavailable isDenied={permission === 'denied'} />
        )}
        {result && (
          <ScrollView bounces={false} contentContainerStyle={styles.result}>
            {result}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, backgroundColor: colors.viewfinder},
  result: {flexGrow: 1, justifyContent: 'flex-end'},
});
