import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {GradientCard} from '../../../components/ui/GradientCard';
import {IconBadge} from '../../../components/ui/IconBadge';
import {useBrand} from '../../../store/context';
import {radii, spacing} from '../../../theme';

const LOGO_SIZE = 40;

interface LockScreenPreviewProps {
  text: string;
}

export function LockScreenPreview({text}: LockScreenPreviewProps) {
  const {name, logoUrl, cardColor} = useBrand();
  return (
    <GradientCard accessible style={styles.lockScreen}>
      <AppText variant="captionBold" color="onPrimary">
        Lock-screen preview
      </AppText>
      <Card style={styles.notification}>
        {logoUrl ? (
          <Image
            aria-hidden
            source={{uri: logoUrl}}
            resizeMode="contain"
            style={[styles.logo, {backgroundColor: cardColor}]}
          />
        ) : (
          <IconBadge icon="wallet" size={LOGO_SIZE} />
        )}
        <View style={styles.flexible}>
          <View style={styles.heading}>
            <AppText
              variant="captionBold"
              numberOfLines={1}
              style={styles.flexible}>
              {name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              now
            </AppText>
          </View>
          <AppText
            variant="caption"
            color={text ? 'text' : 'textMuted'}
            numberOfLines={6}>
            {text || 'Your message appears here.'}
          </AppText>
        </View>
      </Card>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  lockScreen: {gap: spacing.sm, padding: spacing.md},
  notification: {flexDirection: 'row', gap: spacing.md, padding: spacing.md},
  logo: {width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: radii.control},
  heading: {flexDirection: 'row', gap: spacing.sm},
  flexible: {flex: 1},
});
