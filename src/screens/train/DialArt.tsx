import { useEffect } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { COMMAND_SPACING_MS, HOLD_MS } from '../../domain/limits';
import type { CommandKind } from '../../domain/records';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { TrainKey } from '../../services/trainControl';
import { usePalette } from '../../theme/palette';
import { RADIUS, segmentPath, SEGMENTS } from './dialGeometry';
import type { KeyLook } from './keyLook';

const SCALE = 100;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ProgressRingProps {
  radius: number;
  width: number;
  colour: string;
  durationMs: number;
}

/** Fills from the top once mounted. It only shows time: the services keep it. */
const ProgressRing = ({
  radius,
  width,
  colour,
  durationMs,
}: ProgressRingProps) => {
  const length = 2 * Math.PI * radius * SCALE;
  const left = useSharedValue(1);
  useEffect(() => {
    const timing = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    left.set(withTiming(0, timing));
  }, [left, durationMs]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * left.get(),
  }));
  return (
    <AnimatedCircle
      r={radius * SCALE}
      fill="none"
      stroke={colour}
      strokeWidth={width}
      strokeDasharray={[length, length]}
      transform="rotate(-90)"
      animatedProps={animatedProps}
    />
  );
};

const Segment = ({ kind, look }: { kind: CommandKind; look: KeyLook }) => {
  const { train } = useServices();
  const flash = useSharedValue(0);
  useEffect(
    () =>
      train.onFeedback(feedback => {
        if (feedback.what === 'sent' && feedback.kind === kind) {
          flash.set(
            withSequence(
              withTiming(0.7, { duration: 70 }),
              withTiming(0, { duration: 380 }),
            ),
          );
        }
      }),
    [train, kind, flash],
  );
  const animatedProps = useAnimatedProps(() => ({ fillOpacity: flash.get() }));
  const d = segmentPath(kind, SCALE);
  return (
    <>
      <Path
        d={d}
        fill={look.fill}
        stroke={look.edge}
        strokeWidth={kind === 'shock' ? 1.6 : 0.8}
        strokeDasharray={kind === 'shock' ? [4, 3] : undefined}
        strokeLinejoin="round"
      />
      <AnimatedPath
        testID={`pulse-${kind}`}
        d={d}
        fill={look.ink}
        animatedProps={animatedProps}
      />
    </>
  );
};

interface DialArtProps {
  size: number;
  lookOf: (key: TrainKey) => KeyLook;
  pressed: TrainKey | null;
}

export const DialArt = ({ size, lookOf, pressed }: DialArtProps) => {
  const { border, danger, text } = usePalette();
  const isHolding = useAppSelector(
    state => state.training.confirmation === 'holding',
  );
  const restingAfter = useAppSelector(
    ({ training }) => training.isResting && training.recent[0]?.id,
  );
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-SCALE} ${-SCALE} ${2 * SCALE} ${2 * SCALE}`}
      aria-hidden
    >
      {/* The hold ring is on the rim, where a thumb cannot hide it. */}
      <Circle
        r={RADIUS.hold * SCALE}
        fill="none"
        stroke={border}
        strokeWidth={isHolding ? 6 : 1.5}
      />
      {isHolding && (
        <ProgressRing
          radius={RADIUS.hold}
          width={6}
          colour={danger}
          durationMs={HOLD_MS}
        />
      )}
      {SEGMENTS.map(kind => (
        <Segment key={kind} kind={kind} look={lookOf(kind)} />
      ))}
      <Circle
        r={RADIUS.send * SCALE * (pressed === 'send' ? 0.93 : 1)}
        fill={lookOf('send').fill}
      />
      {restingAfter && (
        <ProgressRing
          key={restingAfter}
          radius={RADIUS.rest}
          width={3}
          colour={text}
          durationMs={COMMAND_SPACING_MS}
        />
      )}
    </Svg>
  );
};
