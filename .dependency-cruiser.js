const DEVICE_LIBRARIES =
  'node_modules/(@notifee|@react-native-async-storage|@react-native-community/geolocation|react-native-(ble-plx|fs|share|permissions|maps|webview))/';

/** Each folder of src, and the other folders it may import. */
const MAY_IMPORT = {
  domain: [],
  ports: ['domain'],
  collar: ['domain', 'ports'],
  store: ['domain', 'ports'],
  services: ['domain', 'ports', 'collar', 'store'],
  simulator: ['domain', 'ports', 'collar', 'store', 'services'],
  platform: ['domain', 'ports'],
  theme: [],
  hooks: ['domain', 'ports', 'store', 'services', 'theme'],
  components: ['domain', 'ports', 'store', 'services', 'theme', 'hooks'],
  screens: [
    'domain',
    'ports',
    'store',
    'services',
    'theme',
    'hooks',
    'components',
  ],
  navigation: ['store', 'theme', 'hooks', 'components', 'screens'],
};

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'src-stands-alone',
      { path: '^src/' },
      { path: '^(web|cli|harness|bench|scripts)/' },
    ),
    ...Object.entries(MAY_IMPORT).map(([folder, allowed]) =>
      forbid(
        `${folder}-imports`,
        { path: `^src/${folder}/` },
        { path: '^src/', pathNot: `^src/(${[folder, ...allowed].join('|')})/` },
      ),
    ),
    forbid(
      'no-react-below-the-screens',
      { path: '^src/(domain|ports|collar|store|services|simulator)/' },
      { path: 'node_modules/(react|react-native[^/]*|@react-native[^/]*)/' },
    ),
    forbid(
      'device-libraries-stay-in-adapters',
      { path: '^src/', pathNot: '^src/(platform|components/maps)/' },
      { path: DEVICE_LIBRARIES },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
  },
};
