import { App } from '../App';
import { createApp } from '../createApp';
import { createPhoneParts } from './createPhoneParts';

/** Starts the services, and answers the root component. */
export function startForRelease() {
  const { store, services } = createApp(createPhoneParts());
  return () => <App store={store} services={services} />;
}
