const NEEDS_ANDROID_12 = /BLUETOOTH_(SCAN|CONNECT)/;

/** react-native-permissions' native module, after RNPermissionsModuleImpl.kt and its iOS handlers. */
export function createPrompts(bridge, phone) {
  const prompts = {
    /** By the last word of the permission's name. */
    decisions: {},
    /** What the owner answers a prompt with. */
    answer: _name => 'granted',
  };
  const nameOf = permission => permission.split('.').at(-1);
  const isMissing = permission =>
    phone.apiLevel < 31 && NEEDS_ANDROID_12.test(permission);

  function check(permission) {
    const decision = prompts.decisions[nameOf(permission)] ?? 'denied';
    if (isMissing(permission)) {
      return 'unavailable';
    }
    return phone.os === 'android' && decision === 'blocked'
      ? 'denied'
      : decision;
  }

  function request(permission) {
    const name = nameOf(permission);
    if (isMissing(permission)) {
      return 'unavailable';
    }
    if ((prompts.decisions[name] ?? 'denied') === 'denied') {
      prompts.decisions[name] = prompts.answer(name);
    }
    const isRadioOff = name === 'BLUETOOTH' && phone.ble.state === 'PoweredOff';
    return isRadioOff ? 'unavailable' : prompts.decisions[name];
  }

  const each = ask => (promise, list) =>
    promise.resolve(Object.fromEntries(list.map(name => [name, ask(name)])));
  const module = bridge.promiseMethods({
    check: (promise, permission) => promise.resolve(check(permission)),
    request: (promise, permission) => promise.resolve(request(permission)),
    checkMultiple: each(check),
    requestMultiple: each(request),
    openSettings: promise => promise.resolve(),
  });
  return Object.assign(prompts, { module });
}
