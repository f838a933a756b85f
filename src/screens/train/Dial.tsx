import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { COMMAND_ICON } from '../../components/common/commandIcons';
import { Icon } from '../../components/common/Icon';
import { hasIntensity } from '../../domain/pulse';
import type { CommandKind } from '../../domain/records';
import { commandText } from '../../domain/wording';
import { useAppSelector } from '../../hooks/useStore';
import type { TrainKey } from '../../services/trainControl';
import { usePalette } from '../../theme/palette';
import { DialArt } from './DialArt';
import { keyBox, SEGMENTS } from './dialGeometry';
import { DialKey, SURFACE_STYLE } from './DialKey';
import { keyLook } from './keyLook';
import { useDialTouch } from './useDialTouch';

const ROOMY_SIZE = 290;

interface DialProps {
  size: number;
  isDisabled: boolean;
}

export const Dial = ({ size, isDisabled }: DialProps) => {
  const palette = usePalette();
  const selected = useAppSelector(state => state.training.selected);
  const isResting = useAppSelector(state => state.training.isResting);
  const intensities = useAppSelector(state => state.intensities);
  const { handlers, pressed } = useDialTouch(size);

  const lookOf = (key: TrainKey) =>
    keyLook(
      palette,
      key,
      selected,
      isDisabled || (key === 'send' && isResting),
    );
  const textOf = (kind: CommandKind) =>
    commandText(kind, hasIntensity(kind) ? intensities[kind] : null);
  const isRoomy = size >= ROOMY_SIZE;
  const sendWord = selected === 'shock' ? 'Hold' : 'Send';

  return (
    <View
      testID="dial"
      style={[{ width: size, height: size }, SURFACE_STYLE]}
      {...handlers}
    >
      <DialArt
        size={size}
        lookOf={lookOf}
        pressed={isDisabled ? null : pressed}
      />
      {SEGMENTS.map(kind => {
        const { ink } = lookOf(kind);
        return (
          <DialKey
            key={kind}
            trainKey={kind}
            label={textOf(kind)}
            isSelected={kind === selected}
            isDisabled={isDisabled}
            box={keyBox(kind, size)}
          >
            <View style={styles.icons}>
              <Icon name={COMMAND_ICON[kind]} colour={ink} size={size * 0.1} />
              {kind === selected && (
                <Icon name="check-circle" colour={ink} size={size * 0.055} />
              )}
            </View>
            <AppText
              variant={isRoomy ? 'strong' : 'small'}
              colour={ink}
              allowFontScaling={false}
            >
              {textOf(kind)}
            </AppText>
          </DialKey>
        );
      })}
      <DialKey
        trainKey="send"
        label={`Send ${textOf(selected)}`}
        isSelected={undefined}
        isDisabled={isDisabled}
        box={keyBox('send', size)}
      >
        <AppText
          variant={isRoomy ? 'title' : 'heading'}
          colour={lookOf('send').ink}
          allowFontScaling={false}
        >
          {isResting ? 'Wait' : sendWord}
        </AppText>
      </DialKey>
    </View>
  );
};

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
