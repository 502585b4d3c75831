import {useWindowDimensions} from 'react-native';
import {AppText} from '../../../../components/ui/AppText';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {DIGIT_WIDTH_RATIO, spacing} from '../../../../theme';

const MAX_HEIGHT_RATIO = 0.07;

interface AmountDisplayProps {
  text: string;
}

/** The typed amount on one line, as large as the screen allows. */
export function AmountDisplay({text}: AmountDisplayProps) {
  const {width, height} = useWindowDimensions();
  useAnnouncement(text);
  const fontSize = Math.min(
    height * MAX_HEIGHT_RATIO,
    (width - 2 * spacing.xl) / (text.length * DIGIT_WIDTH_RATIO),
  );
  return (
    <AppText
      variant="display"
      allowFontScaling={false}
      style={{fontSize, lineHeight: fontSize * 1.3}}>
      {text}
    </AppText>
  );
}
