// One file, so that each mutant loads the app once. The quickest suites go first.
const SUITES = [
  'codec',
  'geo/lines',
  'train/sender',
  'monitor/thresholds',
  'monitor/step',
  'monitor/zones',
  'monitor/fixes',
  'train/hold',
  'train/commands',
  'train/outcomes',
  'monitor/status',
  'monitor/timing',
  'monitor/shocks',
];

for (const suite of SUITES) {
  describe(`${suite}:`, () => {
    require(`../core/${suite}.test`);
  });
}
