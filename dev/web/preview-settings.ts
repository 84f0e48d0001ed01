export const PREVIEW_PARAMS = new URLSearchParams(location.search);

/** `npm run dev` sets the variable. Each journey has its own server, and passes `?api=`. */
export const API_URL: string = PREVIEW_PARAMS.get('api') ?? import.meta.env.VITE_API_URL;

/** The dev panel sets this `localStorage` key, and the app's frame observes it. */
export const AIRPLANE_MODE_KEY = 'dev/airplane-mode';

export function isAirplaneModeOn(): boolean {
  return localStorage.getItem(AIRPLANE_MODE_KEY) === 'true';
}
