import { Text, type TextProps } from 'react-native';
import { TYPE } from '../../theme/metrics';
import { usePalette, type Tone } from '../../theme/palette';

const COMPACT_SCALE_LIMIT = 1.3;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone | 'muted' | 'text';
  colour?: string;
  isCentred?: boolean;
  /** For text in a control of fixed size, which follows the system's text size only so far. */
  isCompact?: boolean;
}

export const AppText = ({
  variant = 'body',
  tone = 'text',
  colour,
  isCentred,
  isCompact,
  style,
  ...rest
}: AppTextProps) => {
  const palette = usePalette();
  const color =
    colour ??
    (tone === 'text' || tone === 'muted' ? palette[tone] : palette[tone].ink);
  const textAlign = isCentred ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_SCALE_LIMIT : undefined}
      style={[TYPE[variant], { color, textAlign }, style]}
      {...rest}
    />
  );
};
