import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";

export type PickedFile = DocumentPickerAsset;

/** The system's file picker, for media types such as `image/*`. Null if the user closed it. */
export async function pickFile(types: string[] = ["*/*"]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  return assets?.[0] ?? null;
}

export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return assets ?? [];
}
