import {StyleSheet, useWindowDimensions} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {colors, radii, spacing} from '../../theme';
import {Card} from '../ui/Card';

const QUIET_ZONE = spacing.xl;

interface QrCodeProps {
  value: string;
  /** The accessible name. */
  label: string;
  maxSize?: number;
}

/** A QR code on a white card, as wide as the screen allows. */
export function QrCode({value, label, maxSize = 340}: QrCodeProps) {
  const {width} = useWindowDimensions();
  const size = Math.min(maxSize, width - 2 * (QUIET_ZONE + spacing.xl));
  return (
    <Card accessible role="img" aria-label={label} style={styles.card}>
      <QRCode value={value} size={size} color={colors.text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignSelf: 'center', padding: QUIET_ZONE, borderRadius: radii.sheet},
});
