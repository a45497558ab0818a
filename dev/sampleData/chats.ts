import type { SampleData } from './sampleData';

export async function createSampleChats(_sampleData: SampleData): Promise<void> {}
