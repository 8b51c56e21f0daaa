const query = new URLSearchParams(window.location.search);

export const apiBaseUrl = query.get("api") ?? `http://${window.location.hostname}:3000`;

/** Windows with different `?phone=` numbers share no storage, so they are different phones. */
export const phoneNumber = Number(query.get("phone") ?? 1);

export function getStorageKey(name: string): string {
  return `phone${phoneNumber}.${name}`;
}

/** Dispatched on the parent window whenever the phone has started. */
export const PHONE_STARTED_EVENT = "phonestarted";
