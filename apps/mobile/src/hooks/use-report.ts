import { useSnapshot } from './use-snapshot';

export const useReport = (id: string) =>
  useSnapshot(({ reports }) => reports.find((report) => report.id === id));
