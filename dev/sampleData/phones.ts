import type { SampleData } from './sampleData';

export async function verifySamplePhones(_sampleData: SampleData): Promise<void> {}
