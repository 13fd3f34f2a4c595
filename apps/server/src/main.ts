import { readConfig } from './config';
import { runUntilStopped } from './run-until-stopped';
import { serve } from './serve';

await runUntilStopped(async () => serve(readConfig()));
