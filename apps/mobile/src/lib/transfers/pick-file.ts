import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  bytes: number;
  uri: string;
}

/** Null when the person cancels. No type is asked for, since systems do not agree on GeoJSON's. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  return asset ? { name: asset.name, bytes: asset.size ?? 0, uri: asset.uri } : null;
}
