import { fork } from 'node:child_process';

/** The phone presets cannot load the server, so it runs in a child process. */
export default async function startServer() {
  const serverProcess = fork('test/mobile/support/sampleServer.ts', {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;
  process.env.SAMPLE_SERVER = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`sampleServer.ts exited with code ${exitCode}`)),
    );
  });
}
