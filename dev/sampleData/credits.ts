import type { SampleData } from './sampleData';

export async function buySampleCredits(_sampleData: SampleData): Promise<void> {}
