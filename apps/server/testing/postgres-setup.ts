import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres-cluster';

export default async function setup(project: TestProject) {
  const cluster = await startPostgres();
  project.provide('postgresUrl', cluster.url);
  return () => cluster.stop();
}
