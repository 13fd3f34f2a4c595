import { isInOutbox } from '@landslide/sync';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { client } from '../client';
import { wake } from './wake';

const TASK = 'sync-reports';
// The least that either system allows. Android's default is once a day.
const INTERVAL_MINUTES = 15;

export function scheduleBackgroundSync(): Promise<void> {
  defineTask(TASK, async () => {
    await wake();
    const { phase, reports } = client.getSnapshot();
    const finished = phase === 'ready' && !reports.some(isInOutbox);
    return finished ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
