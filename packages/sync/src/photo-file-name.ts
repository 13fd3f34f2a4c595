export const photoFileName = (reportId: string, photoId: string) => `${reportId}_${photoId}.jpg`;
