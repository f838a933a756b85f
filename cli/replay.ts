import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { playScenario } from '../harness/playScenario';
import { parseScenarios } from '../harness/scenario';

function fail(message: string): never {
  console.error(message.replace(/\s+/g, ' '));
  process.exit(2);
}

function readScenarios(file: string) {
  try {
    // npm runs scripts in the project's root, and says where it was called from.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', file));
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return parseScenarios(JSON.parse(text));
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
