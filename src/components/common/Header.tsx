import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  onBack?: () => void;
}

export const Header = ({ title, onBack }: HeaderProps) => {
  const { card, border } = usePalette();
  return (
    <View
      style={[styles.header, { backgroundColor: card, borderColor: border }]}
    >
      {onBack && (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={onBack}
          style={styles.back}
        />
      )}
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={1}
        isCentred
        isCompact
      >
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: sizes.roundButton,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  back: { position: 'absolute', left: space.xs },
});
