import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { usePalette, type Tone } from '../../theme/palette';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  colour: string;
  size?: number;
}

export const Icon = ({ name, colour, size = 24 }: IconProps) => (
  <MaterialDesignIcons name={name} color={colour} size={size} aria-hidden />
);

interface IconDiscProps {
  name: IconName;
  tone: Tone;
  size?: number;
}

export const IconDisc = ({ name, tone, size = 40 }: IconDiscProps) => {
  const { tint, ink } = usePalette()[tone];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Icon name={name} colour={ink} size={size * 0.55} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
