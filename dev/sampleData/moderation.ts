import type { SampleData } from './sampleData';

export async function createSampleReports(_sampleData: SampleData): Promise<void> {}
