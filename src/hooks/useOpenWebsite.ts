import {Linking} from 'react-native';
import {useSession} from '../store/context';
import {showToast} from '../utils/showToast';

/** Returns a function that opens the owners' website in the phone's browser. */
export function useOpenWebsite(): () => void {
  const {websiteUrl} = useSession();
  return () => {
    Linking.openURL(websiteUrl).catch(() =>
      showToast({
        tone: 'danger',
        title: 'Could not open a browser',
        message: `The website is at ${websiteUrl}`,
      }),
    );
  };
}
