import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createDemo } from './createDemo';
import { Panel } from './panel/Panel';

const demo = createDemo();
const rootAt = (id: string) =>
  createRoot(document.getElementById(id) as HTMLElement);

rootAt('phone').render(
  <App store={demo.app.store} services={demo.app.services} />,
);
rootAt('panel').render(<Panel demo={demo} />);

// For the console, the browser tests and the benchmarks.
Object.assign(window, { demo });
