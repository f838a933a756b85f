import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';

// The services start with the bundle, not with a screen: they run while no activity exists, and
// a recreated one only mounts the root again. Metro drops the branch that a build does not take.
const Root = __DEV__
  ? require('./src/phoneEntry/startForDevelopment').startForDevelopment()
  : require('./src/phoneEntry/startForRelease').startForRelease();

AppRegistry.registerComponent(name, () => Root);
