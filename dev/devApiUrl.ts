const DEV_BACKEND_PORT = 4000;

/** Returns the URL of the backend that `npm run dev` starts on `hostname`. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${DEV_BACKEND_PORT}`;
}
