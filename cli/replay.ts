import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { playScenario } from '../harness/playScenario';
import { parseScenarios } from '../harness/scenario';

function readScenarios(file: string | undefined) {
  try {
    if (!file) {
      throw new Error('usage: npm run replay -- FILE.json');
    }
    // npm runs scripts in the project's root, and says where it was called from.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', file));
    return parseScenarios(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    console.error(`${file ?? 'replay'}: ${message.replace(/\s+/g, ' ')}`);
    return process.exit(2);
  }
}

async function replay(file: string | undefined) {
  const results = [];
  for (const scenario of readScenarios(file)) {
    results.push(await playScenario(scenario));
  }
  console.log(JSON.stringify(results));
}

void replay(process.argv[2]);
