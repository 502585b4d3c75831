import {StyleSheet, View} from 'react-native';
import {spacing, type Tone} from '../../theme';
import {AppText} from '../ui/AppText';
import {Button, type ButtonProps} from '../ui/Button';
import type {IconName} from '../ui/Icon';
import {IconBadge} from '../ui/IconBadge';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={80} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: {marginTop: spacing.sm},
  action: {marginTop: spacing.md, paddingHorizontal: spacing.xl},
});
