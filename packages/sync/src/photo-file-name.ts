export const photoFileName = (reportId: string, photoId: string) => `${reportId}_${photoId}.jpg`;

export function photoInFileName(name: string): { reportId: string; photoId: string } | null {
  const [, reportId, photoId] = /^([0-9a-f-]{36})_([0-9a-f-]{36})\.jpg$/.exec(name) ?? [];
  return reportId && photoId ? { reportId, photoId } : null;
}
