import { defineConfig } from 'vitest/config';

import rootConfig from '../../vitest.config.ts';

export default defineConfig({ test: { ...rootConfig.test, include: ['test/s3/*.test.ts'] } });
