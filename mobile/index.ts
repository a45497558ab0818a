import { getApiUrl } from './src/settings';
import { startApp } from './src/start';

startApp({ apiUrl: getApiUrl() });
