import type { CommandKind } from '../../domain/records';
import type { IconName } from './Icon';

export const COMMAND_ICON: Record<CommandKind, IconName> = {
  sound: 'volume-high',
  vibration: 'vibrate',
  shock: 'flash',
  light: 'lightbulb-on',
};
