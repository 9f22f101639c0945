import { useState, type ReactElement } from "react";

/** A browser caches and decodes by itself, so expo-image would only add to the download. */
export function CoverImage({ uri }: { uri: string }): ReactElement | null {
  const [failed, setFailed] = useState<string>();
  if (failed === uri) return null;
  return (
    <img
      key={uri}
      src={uri}
      alt=""
      loading="lazy"
      draggable={false}
      onError={() => setFailed(uri)}
      className="absolute inset-0 size-full object-cover"
    />
  );
}
