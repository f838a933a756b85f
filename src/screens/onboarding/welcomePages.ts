import type { IconName } from '../../components/common/Icon';
import { RANGE_CAUTION } from '../../domain/wording';
import type { PermissionKind } from '../../ports/device';

interface Words {
  title: string;
  points: string[];
}

export interface WelcomePage extends Words {
  icon: IconName;
  permission?: { kind: PermissionKind; button: string; refused: Words };
}

export const WELCOME_PAGES: [WelcomePage, ...WelcomePage[]] = [
  {
    icon: 'dog-side',
    title: 'Dog Virtual Fence',
    points: [
      'Draw a safe zone and see your dog on the map.',
      'The collar raises an alarm when your dog leaves the zone.',
      'Send training commands with one thumb.',
      'No account. Your data stays on this phone.',
    ],
  },
  {
    icon: 'hand-heart',
    title: 'Be gentle',
    points: [
      'Start with sound, and use the lowest intensity that works.',
      'Shock collars are restricted in some countries. Check the law where you live.',
      RANGE_CAUTION,
    ],
  },
  {
    icon: 'bluetooth',
    title: 'Bluetooth',
    points: ['The app finds the collar and talks to it over Bluetooth.'],
    permission: {
      kind: 'bluetooth',
      button: 'Allow Bluetooth',
      refused: {
        title: 'Bluetooth is not allowed',
        points: [
          'Without it the app cannot show your dog, raise an alarm or send a command.',
          'Allow it for this app in the system settings.',
        ],
      },
    },
  },
  {
    icon: 'map-marker-account',
    title: 'Your location',
    points: [
      'It is used only to show you on the map and to centre it. The fence does not need it.',
    ],
    permission: {
      kind: 'location',
      button: 'Allow location',
      refused: {
        title: 'Location is not allowed',
        points: ['The map will not show you. Everything else works.'],
      },
    },
  },
];
