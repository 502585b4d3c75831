import {formatISO} from 'date-fns/formatISO';
import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import type {QueryStatus} from '../../hooks/useQueryPages';
import {useIsOnline} from '../../store/context';
import {colors, sizes, spacing} from '../../theme';
import {formatRecentTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {AppText} from '../ui/AppText';
import {EntranceView} from '../ui/EntranceView';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';

/** Cached data is marked once its refresh has taken this long. */
const SLOW_REFRESH_MS = 3000;

interface StaleBannerProps {
  /** Without a query, the banner only says that the phone is offline. */
  query?: QueryStatus;
}

export function StaleBanner({query}: StaleBannerProps) {
  const {error, isFetching = false, updatedAt} = query ?? {};
  const hasData = updatedAt !== undefined;
  const isOffline = !useIsOnline() || (hasData && Boolean(error));
  const isSlow =
    useDebouncedValue(isFetching, isFetching ? SLOW_REFRESH_MS : 0) && hasData;
  useAnnouncement(isOffline ? 'Offline' : undefined);
  if (!isOffline && !isSlow) return null;

  return (
    <EntranceView entrance="slideDown" style={styles.banner}>
      <Icon
        name={isOffline ? 'cloud-off-outline' : 'cloud-sync-outline'}
        size={20}
        color="warning"
      />
      <AppText variant="captionBold" color="warning" style={styles.text}>
        {joinDetails(
          isOffline ? 'Offline' : 'Updating',
          hasData && `last updated ${formatRecentTime(formatISO(updatedAt))}`,
        )}
      </AppText>
      {query && (
        <IconButton
          icon="refresh"
          label="Reconnect"
          color="warning"
          isDisabled={isFetching}
          onPress={query.refresh}
        />
      )}
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  text: {flex: 1},
});
