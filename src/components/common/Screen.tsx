import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '../../theme';
import {ScreenFocusContext} from '../ui/overlayStack';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {ContentInsetContext} from './useScrollProps';

interface ScreenProps extends ScreenHeaderProps {
  /** The main action, fixed above the keyboard, the tab bar and the home indicator. */
  footer?: ReactNode;
  /** Usually a `ScrollContent`, a `QueryView` or a `PagedList`. */
  children: ReactNode;
}

export function Screen({footer, children, ...headerProps}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset =
    insets.bottom + (hasTabBar ? sizes.tabBar + sizes.tabBarMargin : 0);

  return (
    <ScreenFocusContext value={isFocused}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the area that the inset keeps clear.
        keyboardVerticalOffset={-bottomInset}
        style={styles.screen}>
        <ScreenHeader {...headerProps} />
        <ContentInsetContext value={footer ? 0 : bottomInset}>
          <View style={styles.body}>{children}</View>
        </ContentInsetContext>
        {footer && (
          <View style={[styles.footer, {marginBottom: bottomInset}]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </ScreenFocusContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.page},
  body: {flex: 1, overflow: 'hidden'},
  footer: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
});
