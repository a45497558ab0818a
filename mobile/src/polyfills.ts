// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { z } from 'zod';

// zod would compile validators with `new Function`, which the web build's CSP forbids.
z.config({ jitless: true });
