import { build } from 'esbuild';

import contractPackage from '../contract/package.json' with { type: 'json' };
import serverPackage from '../server/package.json' with { type: 'json' };

// The contract is TypeScript source, so it is compiled in. Every other package stays external.
const externalPackages = Object.keys({
  ...serverPackage.dependencies,
  ...contractPackage.dependencies,
}).filter((name) => name !== contractPackage.name);

await build({
  entryPoints: ['server/src/main.ts'],
  outdir: 'server/dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: externalPackages,
});
