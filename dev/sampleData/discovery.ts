import type { SampleData } from './sampleData';

export async function createSampleRatingsAndAlerts(_sampleData: SampleData): Promise<void> {}
