import { CommandError } from './admin/commandError';
import { createProgram } from './admin/program';
import { SettingsError } from './settings';

try {
  await createProgram().parseAsync();
} catch (error) {
  const isExpected = error instanceof CommandError || error instanceof SettingsError;
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
}
