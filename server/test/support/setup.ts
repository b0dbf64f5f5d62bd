import { afterAll, afterEach } from 'vitest';
import { closeTestServers, resetTestClocks } from './test-server.ts';

afterEach(resetTestClocks);
afterAll(closeTestServers);
