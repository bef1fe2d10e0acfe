/** The backend serves the web app itself. */
export const serverOrigin = window.location.origin;
