import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { playScenario } from '../harness/playScenario';
import { parseScenarios, type Scenario } from '../harness/scenario';
import { hasIntensity } from '../src/domain/pulse';
import { fenceSchema } from '../src/domain/records';

const FENCE_FIELDS = fenceSchema.options.flatMap(({ shape }) =>
  Object.keys(shape),
);

/** A step that is well formed but would do nothing, and so would pass for the app's own behaviour. */
function idleFault(step: Scenario['steps'][number]) {
  if (step.do === 'send' && hasIntensity(step.kind)) {
    return typeof step.intensity === 'number'
      ? null
      : `${step.kind} needs an intensity`;
  }
  const unknown = Object.keys(step.do === 'editFence' ? step.changes : {}).find(
    field => !FENCE_FIELDS.includes(field),
  );
  return unknown === undefined ? null : `a fence has no field "${unknown}"`;
}

function refuseIdleSteps(scenarios: Scenario[]) {
  scenarios.forEach(({ steps }, scenario) =>
    steps.map(idleFault).forEach((fault, step) => {
      if (fault) {
        throw new Error(`scenario ${scenario + 1}, step ${step + 1}: ${fault}`);
      }
    }),
  );
}

function fail(message: string): never {
  console.error(message.replace(/\s+/g, ' '));
  process.exit(2);
}

function readScenarios(file: string) {
  try {
    // npm runs scripts in the project's root, and says where it was called from.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', file));
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    const scenarios = parseScenarios(JSON.parse(text));
    refuseIdleSteps(scenarios);
    return scenarios;
  } catch (error) {
    fail(`${file}: ${error instanceof Error ? error.message : String(error)}`);
  }
}

async function replay([file, ...others]: string[]) {
  if (!file || others.length > 0) {
    fail('usage: npm run replay -- FILE.json');
  }
  const results = [];
  for (const scenario of readScenarios(file)) {
    results.push(await playScenario(scenario));
  }
  console.log(JSON.stringify(results));
}

void replay(process.argv.slice(2));
