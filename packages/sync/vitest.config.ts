import { defineProject } from 'vitest/config';

// Without isolation, the files of one worker share one database, which takes seconds to make.
export default defineProject({ test: { name: 'sync', isolate: false, testTimeout: 60_000 } });
