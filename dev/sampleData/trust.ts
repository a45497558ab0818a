import type { SampleData } from './sampleData';

export async function createSampleBusinesses(_sampleData: SampleData): Promise<void> {}
