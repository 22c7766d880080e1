import { existsSync } from 'node:fs';
import { forAnyone } from '../outcomes.js';

const isBuilt = existsSync(new URL('../../../web/index.html', import.meta.url));
const webApp = forAnyone(isBuilt ? 200 : 'not_found');

export default {
  'GET /health': { outcomes: forAnyone(200) },
  'GET /features': { outcomes: forAnyone(200) },
  'GET /': { outcomes: webApp },
  'GET /app': { outcomes: webApp },
  'GET /app/*': { outcomes: webApp, sample: () => ({ params: { '*': 'rides' } }) },
};
