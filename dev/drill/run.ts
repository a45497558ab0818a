import { startStandIns } from '../standIns/startStandIns';
import { withDeployment } from './deployment';
import { runFaultDrill } from './faultDrill';
import { runMemoryDrill } from './memoryDrill';

const DRILLS = new Map([
  ['faults', runFaultDrill],
  ['memory', runMemoryDrill],
]);

const requestedNames = process.argv.slice(2);
const standIns = await startStandIns();
try {
  for (const name of requestedNames.length > 0 ? requestedNames : DRILLS.keys()) {
    const runDrill = DRILLS.get(name);
    if (!runDrill) throw new Error(`Unknown drill ${name}, expected faults or memory`);
    await withDeployment(standIns, runDrill);
  }
  await standIns.close();
} catch (error) {
  console.error(error instanceof Error ? error.stack : error);
  // The load of a failed drill is still running.
  process.exit(1);
}
