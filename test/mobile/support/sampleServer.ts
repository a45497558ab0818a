import { signInByEmail } from '../../../dev/apiClient';
import { SAMPLE_ACCOUNTS } from '../../../dev/sampleData/accounts';
import { loadSampleData } from '../../../dev/sampleData/loadSampleData';
import { startTestStack } from '../../support/testStack';

const stack = await startTestStack();
process.once('disconnect', () => stack.close());
await loadSampleData(stack);

const { token, user } = await signInByEmail(stack, SAMPLE_ACCOUNTS.noun.email);
process.send?.(JSON.stringify({ url: stack.url, sessions: { seller: { token, user } } }));
