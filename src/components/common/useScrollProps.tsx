import {createContext, useContext, useState} from 'react';
import {RefreshControl, type ScrollViewProps, StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';

/** The height that the tab bar or the home indicator covers at the end of a screen's content. */
export const ContentInsetContext = createContext(0);

/** The padding, keyboard handling and pull-to-refresh of a screen's scroll view or list. */
export function useScrollProps(onRefresh?: () => Promise<unknown>) {
  const bottomInset = useContext(ContentInsetContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      {paddingBottom: spacing.lg + bottomInset},
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
      />
    ),
  } satisfies ScrollViewProps;
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.lg},
});
