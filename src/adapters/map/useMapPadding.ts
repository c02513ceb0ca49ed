import { useEffect, useState } from 'react';

/** Long enough for a move that starts with the sheet to be reported. */
const PADDING_DELAY_MS = 300;

/**
 * Google's terms require its logo to stay visible, and only padding moves it above a sheet.
 * The same padding at the top keeps the camera's centre in place. It changes only while the
 * camera is idle, because on Android a change cancels the camera's animation.
 */
export function useMapPadding(bottomPadding: number, coveredHeight: number, isMoving: boolean) {
  const [logoOffset, setLogoOffset] = useState(0);

  useEffect(() => {
    if (isMoving) return;
    const timer = setTimeout(() => setLogoOffset(coveredHeight), PADDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [coveredHeight, isMoving]);

  return { top: logoOffset, right: 0, bottom: bottomPadding + logoOffset, left: 0 };
}
