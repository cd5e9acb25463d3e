import { useEffect, useRef, useState, type RefObject } from "react";
import type { Photo } from "@/services/photos/photo-import";

interface Options {
  shotCount: number;
  countdownSeconds: number;
  camera: RefObject<{ takePhoto(): Promise<Photo> } | null>;
  onDone: (photos: Photo[]) => void;
  onError: () => void;
}

interface Progress {
  taken: Photo[];
  /** Zero while the photo is being taken. */
  secondsLeft: number;
}

const aSecond = () => new Promise((resolve) => setTimeout(resolve, 1000));

/** Counts down to each photo in a series. `progress` is null when no series is running. */
export function useShutter({ shotCount, countdownSeconds, camera, onDone, onError }: Options) {
  const [progress, setProgress] = useState<Progress | null>(null);
  const sitting = useRef<AbortController>(null);
  useEffect(() => () => sitting.current?.abort(), []);

  async function shoot(signal: AbortSignal) {
    let taken: Photo[] = [];
    while (taken.length < shotCount) {
      for (let secondsLeft = countdownSeconds; secondsLeft > 0; secondsLeft--) {
        setProgress({ taken, secondsLeft });
        await aSecond();
        if (signal.aborted) return;
      }
      setProgress({ taken, secondsLeft: 0 });
      const photo = await camera.current?.takePhoto();
      if (signal.aborted || !photo) return;
      taken = [...taken, photo];
    }
    onDone(taken);
  }

  function stop() {
    sitting.current?.abort();
    setProgress(null);
  }

  function start() {
    sitting.current?.abort();
    sitting.current = new AbortController();
    const { signal } = sitting.current;
    shoot(signal).catch(() => {
      if (signal.aborted) return;
      stop();
      onError();
    });
  }

  return { progress, start, stop };
}
