import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {spacing} from '../../../theme';

/** The height that the sign-in panel needs. The wordmark takes the rest. */
const PANEL_HEIGHT = 520;
const MIN_HEIGHT_WITH_LOGO = 140;

export function Wordmark() {
  const minHeight = Math.max(0, useWindowDimensions().height - PANEL_HEIGHT);
  return (
    <View style={[styles.wordmark, {minHeight}]}>
      {minHeight >= MIN_HEIGHT_WITH_LOGO && (
        <Image
          aria-hidden
          source={require('../../../assets/splash-icon.png')}
          style={styles.logo}
        />
      )}
      <AppText role="heading" variant="headline" color="onPrimary">
        Stampwell
      </AppText>
      <AppText color="onPrimaryMuted" isCentered>
        Look after your regulars
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  logo: {width: 76, height: 76, marginBottom: spacing.md},
});
