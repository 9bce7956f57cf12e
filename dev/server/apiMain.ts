// Entry point of `npm run dev:server`.
import { startFromEnvironment } from './startFromEnvironment';

await startFromEnvironment();
