import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { space } from '../../theme/metrics';
import { usePalette, type Tone } from '../../theme/palette';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconDisc, type IconName } from '../common/Icon';
import { layout } from '../common/layout';

export interface ToastMessage {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
}

/** Replaces any toast that is showing. */
export function toast(message: ToastMessage) {
  Toast.show({ type: 'card', props: message });
  AccessibilityInfo.announceForAccessibility(
    [message.title, message.detail].join('. '),
  );
}

const ToastCard = ({ props, isVisible }: ToastConfigParams<ToastMessage>) => (
  <Card
    testID="toast"
    aria-hidden={!isVisible}
    style={[
      layout.row,
      styles.card,
      { borderColor: usePalette()[props.tone].mark },
    ]}
  >
    <IconDisc name={props.icon} tone={props.tone} size={36} />
    <View style={layout.fill}>
      <AppText variant="strong" isCompact>
        {props.title}
      </AppText>
      {props.detail !== undefined && (
        <AppText variant="caption" tone="muted" isCompact>
          {props.detail}
        </AppText>
      )}
    </View>
  </Card>
);

// The library mounts its default type before the first toast, hidden.
const CONFIG = {
  card: (params: ToastConfigParams<ToastMessage>) => <ToastCard {...params} />,
  success: () => null,
};

export const ToastHost = () => (
  <View style={styles.layer}>
    <Toast
      config={CONFIG}
      topOffset={space.xs}
      visibilityTime={2500}
      swipeable={false}
    />
  </View>
);

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  card: {
    width: '92%',
    maxWidth: 420,
    padding: 6,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
});
