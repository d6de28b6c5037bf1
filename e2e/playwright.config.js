import { defineConfig } from '@playwright/test';

import { sharedConfig } from './support/sharedConfig';

export default defineConfig(sharedConfig, { testDir: 'tests', outputDir: '../test-results/e2e' });
