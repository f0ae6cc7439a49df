import { useEffect, useRef, useState } from "react";
import { runWithSystemUi } from "@/store/systemUiStore";
import { MAX_PHOTO_COUNT } from "@/utils/model";
import { UnreadableImageError } from "@/utils/photos";
import { storePhoto } from "@/workflows/photos";
import { useAction } from "./useAction";

/**
 * Adds picked photos to the form's `photos`. `errorCode` is null, "denied",
 * "interrupted", "unreadable" or "storage".
 */
export function usePhotoPicking({
  form,
  persistDraft,
  setProgress,
  wasInterrupted,
}) {
  const [errorCode, setErrorCode] = useState(null);
  const isMountedRef = useRef(true);

  async function addPhotos(services, uris) {
    for (const [index, uri] of uris.entries()) {
      if (!isMountedRef.current) return;
      setProgress({ current: index + 1, total: uris.length });
      try {
        const photo = await storePhoto(services, uri);
        form.setValue("photos", [...form.getValues("photos"), photo], {
          shouldDirty: true,
        });
      } catch (error) {
        setErrorCode(
          error instanceof UnreadableImageError ? "unreadable" : "storage",
        );
      }
    }
    setProgress(null);
  }

  async function pickUris({ photoPicker }, source) {
    const limit = MAX_PHOTO_COUNT - form.getValues("photos").length;
    // Android may kill the app while the picker is open.
    await persistDraft({ isPickingPhotos: true });
    try {
      if (source === "pending") {
        const pendingUris = await photoPicker.getPendingUris();
        if (pendingUris.length === 0) setErrorCode("interrupted");
        return pendingUris.slice(0, limit);
      }
      const { isDenied, uris } = await runWithSystemUi(() =>
        photoPicker.pickPhotos({ source, limit }),
      );
      if (isDenied) setErrorCode("denied");
      return uris;
    } finally {
      if (isMountedRef.current) await persistDraft({ isPickingPhotos: false });
    }
  }

  const { run: pickPhotos, isPending: isPicking } = useAction({
    async perform(services, source) {
      setErrorCode(null);
      await addPhotos(services, await pickUris(services, source));
      // The picker's copies still hold the location metadata.
      await services.photoPicker
        .deleteCopies()
        .catch((error) => console.warn("deleteCopies failed", error));
    },
    errorKey: "errors.pickerFailed",
  });

  useEffect(() => {
    isMountedRef.current = true;
    if (wasInterrupted) pickPhotos("pending");
    return () => {
      isMountedRef.current = false;
    };
  }, [pickPhotos, wasInterrupted]);

  return { pickPhotos, isPicking, errorCode };
}
