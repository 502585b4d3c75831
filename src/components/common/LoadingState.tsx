import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Spinner} from '../ui/Spinner';

export function LoadingState() {
  return <Spinner label="Loading" size="large" style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, justifyContent: 'center', padding: spacing.xl},
});
